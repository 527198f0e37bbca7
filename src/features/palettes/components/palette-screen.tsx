import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { LoadingScreen } from '@/components/screen/loading-screen';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { findBuiltInPalette } from '@/domain/color/built-in-palettes';
import { navigateBack } from '@/lib/navigation';

import { useEditablePalette } from '../use-palette-draft';
import { BuiltInPaletteScreen } from './built-in-palette-screen';
import { PaletteEditor } from './palette-editor';

function UserPaletteScreen({ id }: { id: string }): ReactNode {
  const { data: editablePalette, isPending, isError, refetch } = useEditablePalette(id);
  if (editablePalette) return <PaletteEditor {...editablePalette} />;
  if (isPending) return <LoadingScreen />;
  return (
    <Screen>
      <ScreenHeader title="Palette" />
      {isError ? (
        <EmptyState
          title="This palette didn’t open"
          message="Picot couldn’t read it from this device’s storage."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      ) : (
        <EmptyState
          title="Palette not found"
          message="It was deleted, or it hasn’t reached this device yet."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}

/** Shows the palette that the route's `id` parameter names. */
export function PaletteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const builtInPalette = findBuiltInPalette(id);
  return builtInPalette ? <BuiltInPaletteScreen palette={builtInPalette} /> : <UserPaletteScreen key={id} id={id} />;
}
