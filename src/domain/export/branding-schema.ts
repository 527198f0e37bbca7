import * as v from 'valibot';

import { createTextSchema } from '../text';

const MAX_SIGNATURE_LENGTH = 120;
const MAX_LINK_LENGTH = 200;

export const MAX_LOGO_MEGABYTES = 2;

export const pdfBrandingSchema = v.object({
  signature: v.nullable(v.string()),
  link: v.nullable(v.string()),
  logoKey: v.nullable(v.pipe(v.string(), v.uuid())),
});

export type PdfBranding = v.InferOutput<typeof pdfBrandingSchema>;

export const EMPTY_BRANDING: PdfBranding = { signature: null, link: null, logoKey: null };

export function isWebLink(text: string): boolean {
  return /^https?:\/\/[^\s/]\S*$/i.test(text);
}

/** An empty field is stored as null. */
export const brandingFormSchema = v.object({
  signature: createTextSchema(0, MAX_SIGNATURE_LENGTH),
  link: v.pipe(
    createTextSchema(0, MAX_LINK_LENGTH),
    v.check(
      (link) => link === '' || isWebLink(link),
      'Enter a link that starts with https:// or http://, without spaces.',
    ),
  ),
});
