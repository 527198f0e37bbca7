import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { loadPhoto } from './load-photo';
import { pickPhoto } from './pick-photo';

jest.mock('expo-image-picker');
jest.mock('./load-photo');

const PHOTO = { bytes: Uint8Array.of(1), width: 4, height: 3 };
const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/photo.jpg', width: 4, height: 3 }] };

beforeEach(() => {
  jest.mocked(requestCameraPermissionsAsync).mockReset().mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);
  jest.mocked(loadPhoto).mockResolvedValue(PHOTO);
});

test('the gallery gives a photo without asking for the camera', async () => {
  expect(await pickPhoto('gallery')).toEqual({ status: 'picked', photo: PHOTO });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera gives a photo', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(PICKER_RESULT);
  expect(await pickPhoto('camera')).toEqual({ status: 'picked', photo: PHOTO });
});

test('closing the camera is a cancellation', async () => {
  expect(await pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

test('a denied camera permission is reported', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  expect(await pickPhoto('camera')).toEqual({ status: 'cameraDenied' });
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'cameraDenied'],
  ['ERR_MISSING_CAMERA_PERMISSION', 'cameraDenied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'cameraUnavailable'],
])('the native error %s is reported as %s', async (code, status) => {
  jest.mocked(launchCameraAsync).mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await pickPhoto('camera')).toEqual({ status });
});

test('a file that does not decode is reported as unreadable', async () => {
  jest.mocked(loadPhoto).mockRejectedValue(new Error('Failed to load an image'));
  expect(await pickPhoto('gallery')).toEqual({ status: 'unreadable' });
});
