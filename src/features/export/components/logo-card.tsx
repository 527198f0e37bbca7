import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { ListCard, ListRow } from '@/components/list-row';
import { openMenu } from '@/components/overlays/menu';
import type { MediaFile } from '@/data/media';
import { MAX_LOGO_MEGABYTES } from '@/domain/export/branding-schema';

import { type LogoResult, pickLogoFile, pickLogoPhoto } from '../pick-logo';

interface LogoCardProps {
  hasLogo: boolean;
  onChange: (logo: MediaFile | null) => void;
}

export function LogoCard({ hasLogo, onChange }: LogoCardProps): ReactNode {
  const [error, setError] = useState<string>();

  function changeLogo(logo: MediaFile | null): void {
    setError(undefined);
    onChange(logo);
  }

  function applyResult(result: LogoResult): void {
    if (!result) return;
    if ('error' in result) setError(result.error);
    else changeLogo(result.logo);
  }

  function chooseLogo(): void {
    const chooseFile = (): void => void pickLogoFile().then(applyResult);
    // A browser's file dialog offers the photo library by itself.
    if (Platform.OS === 'web') return chooseFile();
    openMenu('Logo', [
      { label: 'Choose a photo', icon: Images, onPress: () => void pickLogoPhoto().then(applyResult) },
      { label: 'Choose a file', icon: Folder, onPress: chooseFile },
    ]);
  }

  return (
    <ListCard>
      <ListRow label="Logo" detail={`PNG or JPEG, up to ${MAX_LOGO_MEGABYTES} MB`} error={error}>
        <Chip label={hasLogo ? 'Replace' : 'Add logo'} onPress={chooseLogo} />
        {hasLogo && <IconButton icon={Trash} label="Remove logo" onPress={() => changeLogo(null)} />}
      </ListRow>
    </ListCard>
  );
}
