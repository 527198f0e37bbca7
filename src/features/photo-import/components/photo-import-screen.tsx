import { useMutation } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { showAlert } from '@/components/overlays/dialog';
import { useIsScreenActive } from '@/components/overlays/use-is-screen-active';
import { createCrop } from '@/domain/photo/crop';
import { useDismissRequest } from '@/lib/use-dismiss-request';

import { type CroppedPhoto, loadConversionSource } from '../conversion';
import { INITIAL_IMPORT_SETTINGS } from '../settings';
import { CropStep } from './crop-step';
import { SettingsStep } from './settings-step';
import { SourceStep } from './source-step';

/** The editor replaces this screen and New Pattern below it, so that its Back button leads to Patterns. */
function openEditor(patternId: string): void {
  if (router.canDismiss()) {
    router.dismissAll();
    router.push(`/pattern/${patternId}`);
  } else {
    router.replace(`/pattern/${patternId}`);
  }
}

/** Three steps on one route. Going back a step keeps the settings. */
export function PhotoImportScreen(): ReactNode {
  const [croppedPhoto, setCroppedPhoto] = useState<CroppedPhoto | null>(null);
  const [settings, setSettings] = useState(INITIAL_IMPORT_SETTINGS);
  const sourceLoad = useMutation({
    mutationFn: loadConversionSource,
    onError: () => showAlert('The photo didn’t open', 'Try again, or choose another photo.'),
  });

  function showPreviousStep(): void {
    if (!sourceLoad.isSuccess) setCroppedPhoto(null);
    sourceLoad.reset();
  }

  const isActive = useIsScreenActive();
  useDismissRequest(showPreviousStep, croppedPhoto !== null && isActive);

  function renderStep(): ReactNode {
    if (!croppedPhoto) return <SourceStep onPick={(photo) => setCroppedPhoto({ photo, crop: createCrop(photo) })} />;
    if (!sourceLoad.isSuccess) {
      return (
        <CropStep
          {...croppedPhoto}
          isBusy={sourceLoad.isPending}
          onChange={(crop) => setCroppedPhoto({ ...croppedPhoto, crop })}
          onBack={showPreviousStep}
          onConfirm={() => sourceLoad.mutate(croppedPhoto)}
        />
      );
    }
    return (
      <SettingsStep
        {...sourceLoad.variables}
        source={sourceLoad.data}
        settings={settings}
        onChange={(change) => setSettings((current) => ({ ...current, ...change }))}
        onBack={showPreviousStep}
        onCreated={openEditor}
      />
    );
  }

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: croppedPhoto === null }} />
      {renderStep()}
    </>
  );
}
