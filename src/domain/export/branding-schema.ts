import { z } from 'zod';

export const pdfBrandingSchema = z.object({
  signature: z.string().nullable(),
  link: z.string().nullable(),
  logoKey: z.guid().nullable(),
});

export type PdfBranding = z.infer<typeof pdfBrandingSchema>;
