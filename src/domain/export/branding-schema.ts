import { z } from 'zod';

import { createTextSchema } from '../text';

const MAX_SIGNATURE_LENGTH = 120;
const MAX_LINK_LENGTH = 200;

export const MAX_LOGO_MEGABYTES = 2;

export const pdfBrandingSchema = z.object({
  signature: z.string().nullable(),
  link: z.string().nullable(),
  logoKey: z.guid().nullable(),
});

export type PdfBranding = z.infer<typeof pdfBrandingSchema>;

export const EMPTY_BRANDING: PdfBranding = { signature: null, link: null, logoKey: null };

export function isWebLink(text: string): boolean {
  return /^https?:\/\/[^\s/]\S*$/i.test(text);
}

/** An empty field is stored as null. */
export const brandingFormSchema = z.object({
  signature: createTextSchema(0, MAX_SIGNATURE_LENGTH),
  link: createTextSchema(0, MAX_LINK_LENGTH).refine(
    (link) => link === '' || isWebLink(link),
    'Enter a link that starts with https:// or http://, without spaces.',
  ),
});
