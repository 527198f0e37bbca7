import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { loadPhoto } from './load-photo';
import type { Photo } from './photo';

export type PhotoSource = 'gallery' | 'camera';
export type PhotoFailure = 'galleryDenied' | 'cameraDenied' | 'cameraUnavailable' | 'unreadable';

type PhotoResult = { status: 'picked'; photo: Photo } | { status: 'cancelled' | PhotoFailure };

/** Expo derives each code from the name of an exception class in expo-image-picker. */
const PERMISSION_ERROR_PATTERN = /^ERR_.*_PERMISSIONS?$/;
const MISSING_CAMERA_ERROR_CODE = 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT';

function classifyError(error: unknown, source: PhotoSource): PhotoFailure {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  if (PERMISSION_ERROR_PATTERN.test(code)) return source === 'camera' ? 'cameraDenied' : 'galleryDenied';
  return source === 'camera' && code === MISSING_CAMERA_ERROR_CODE ? 'cameraUnavailable' : 'unreadable';
}

/** Opens the camera or the system's photo picker, which needs no permission. It never rejects. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoResult> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'cameraDenied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    // At quality 1 the picker copies the file instead of decoding it at full size.
    const { canceled, assets } = await launchPicker({ mediaTypes: ['images'], quality: 1 });
    return canceled ? { status: 'cancelled' } : { status: 'picked', photo: await loadPhoto(assets[0]) };
  } catch (error) {
    return { status: classifyError(error, source) };
  }
}
