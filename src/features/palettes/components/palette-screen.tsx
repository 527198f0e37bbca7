import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecordLoader } from '@/components/screen/record-loader';
import { findBuiltInPalette } from '@/domain/color/built-in-palettes';

import { useEditablePalette } from '../use-palette-draft';
import { BuiltInPaletteScreen } from './built-in-palette-screen';
import { PaletteEditor } from './palette-editor';

function UserPaletteScreen({ id }: { id: string }): ReactNode {
  const query = useEditablePalette(id);
  return (
    <RecordLoader
      query={query}
      screenTitle="Palette"
      errorTitle="This palette didn’t open"
      missingTitle="Palette not found"
    >
      {(editablePalette) => <PaletteEditor {...editablePalette} />}
    </RecordLoader>
  );
}

/** Shows the palette that the route's `id` parameter names. */
export function PaletteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const builtInPalette = findBuiltInPalette(id);
  return builtInPalette ? <BuiltInPaletteScreen palette={builtInPalette} /> : <UserPaletteScreen key={id} id={id} />;
}
