import { act, render } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Dimensions, Image } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useOverlayStore } from '@/components/overlays/overlay-store';

import { PhotoViewer } from './photo-viewer';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));

const PORTRAIT_SCREEN = Dimensions.get('screen');
const PHOTO = { bytes: Uint8Array.of(1, 2, 3), width: 4, height: 3 };
const file = { uri: 'file:///cache/reference.jpg', exists: true, write: jest.fn(), delete: jest.fn() };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Dimensions.set({ window: PORTRAIT_SCREEN });
  jest.mocked(File).mockImplementation(() => file);
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation((_uri, _headers, onSuccess) => onSuccess(4, 3));
});

async function renderViewer(onClose = jest.fn()) {
  const view = render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PhotoViewer imageKey="key" photo={PHOTO} onClose={onClose} />
    </SafeAreaInsetsContext>,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
  return view;
}

test('the file is written before the library measures it', async () => {
  await renderViewer();
  const [measureOrder] = jest.mocked(Image.getSizeWithHeaders).mock.invocationCallOrder;
  expect(file.write.mock.invocationCallOrder[0]).toBeLessThan(measureOrder);
});

test('closing deletes the file', async () => {
  (await renderViewer()).unmount();
  expect(file.delete).toHaveBeenCalled();
});

test('the viewer closes if the file cannot be written', async () => {
  const onClose = jest.fn();
  file.write.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await renderViewer(onClose);
  expect(onClose).toHaveBeenCalled();
});

test('a rotated window shows the photo in a sheet', async () => {
  Dimensions.set({ window: { ...PORTRAIT_SCREEN, width: PORTRAIT_SCREEN.height, height: PORTRAIT_SCREEN.width } });
  await renderViewer();
  expect(useOverlayStore.getState().overlays).toMatchObject([{ title: 'Reference photo' }]);
});
