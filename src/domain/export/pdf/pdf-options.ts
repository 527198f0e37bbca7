import type { LengthUnit } from '../../pattern/labels';
import type { Plan } from '../../plans/limits';
import type { Size } from '../drawing/shapes';

/** In points. expo-print takes whole numbers only. */
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } } as const;

/** The choices of the Export screen. */
interface PdfSettings {
  paper: keyof typeof PAPER_SIZES;
  isMonochrome: boolean;
  hasTitle: boolean;
  hasChart: boolean;
  hasLegend: boolean;
  /** Paid plans only. */
  hasCover: boolean;
  /** Paid plans only. */
  hasWordChart: boolean;
}

export interface PrintedBranding {
  signature: string | null;
  link: string | null;
  /** Only its proportions matter. */
  logoSize: Size | null;
}

export interface PdfOptions extends PdfSettings {
  plan: Plan;
  lengthUnit: LengthUnit;
  /** Paid plans only. */
  branding: PrintedBranding;
}
