import { useTheme } from '@/components/use-theme';
import type { PieceType } from '@/domain/pattern/types';
import type { ColorScheme } from '@/lib/theme';

const BACKDROPS: Record<PieceType, Record<ColorScheme, string>> = {
  bracelet: { light: '#F1E7D8', dark: '#3B332A' },
  earrings: { light: '#F4E3E0', dark: '#3E2F30' },
  necklace: { light: '#E0EBE5', dark: '#2A3733' },
  collar: { light: '#EEE9E1', dark: '#504941' },
  pendant: { light: '#E9EBDC', dark: '#33362A' },
  bag: { light: '#E3E6EE', dark: '#454A59' },
  freeform: { light: '#F2E7DD', dark: '#3A312C' },
};

/** Returns the tint of the card behind a picture of this piece type. */
export function usePieceBackdrop(pieceType: PieceType): string {
  return BACKDROPS[pieceType][useTheme().scheme];
}
