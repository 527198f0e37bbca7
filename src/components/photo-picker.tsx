import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import type { Photo } from '@/lib/photo';
import { type PhotoFailure, type PhotoSource, pickPhoto } from '@/lib/pick-photo';

import { Button } from './button';
import { Notice } from './notice';

const FAILURE_MESSAGES: Record<PhotoFailure, string> = {
  galleryDenied: 'Picot isn’t allowed to open your photos. You can allow it in Settings.',
  cameraDenied: 'Picot isn’t allowed to use the camera. You can allow it in Settings.',
  cameraUnavailable: 'This device has no camera that Picot can use. Choose a photo instead.',
  unreadable: 'That file is damaged, or isn’t a picture that Picot can read. Try a JPEG or PNG.',
};

export const PHOTO_SOURCE_OPTIONS = [
  { source: 'gallery', label: 'Choose a photo', icon: Images },
  { source: 'camera', label: 'Take a photo', icon: Camera },
] as const;

interface PhotoPicker {
  openPicker: (source: PhotoSource) => void;
  /** The source whose picker is open or whose photo is loading. */
  pendingSource: PhotoSource | null;
  failure: PhotoFailure | null;
}

/** `onPick` handles its own errors. */
export function usePhotoPicker(onPick: (photo: Photo) => Promise<void> | void): PhotoPicker {
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  async function openPicker(source: PhotoSource): Promise<void> {
    if (pendingSource) return;
    setFailure(null);
    setPendingSource(source);
    const result = await pickPhoto(source);
    if (result.status === 'picked') await onPick(result.photo);
    else if (result.status !== 'cancelled') setFailure(result.status);
    setPendingSource(null);
  }

  return { openPicker, pendingSource, failure };
}

export function PhotoFailureNotice({ failure }: { failure: PhotoFailure }): ReactNode {
  const isDenied = failure === 'galleryDenied' || failure === 'cameraDenied';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'danger'}
      message={FAILURE_MESSAGES[failure]}
      action={isDenied ? { label: 'Open Settings', onPress: () => void Linking.openSettings() } : undefined}
    />
  );
}

export function PhotoSourceButtons({ picker }: { picker: PhotoPicker }): ReactNode {
  return PHOTO_SOURCE_OPTIONS.map(({ source, ...option }) => (
    <Button
      key={source}
      {...option}
      variant={source === 'gallery' ? 'primary' : 'secondary'}
      isBusy={picker.pendingSource === source}
      onPress={() => picker.openPicker(source)}
    />
  ));
}
