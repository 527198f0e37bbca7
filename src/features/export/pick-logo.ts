import type { MediaFile } from '@/data/media';
import { MAX_LOGO_MEGABYTES } from '@/domain/export/branding-schema';
import { detectImageType } from '@/domain/export/image-type';
import { pickFile } from '@/lib/pick-file';
import { pickPhoto } from '@/lib/pick-photo';
import { encodeLogo } from '@/rendering/export/export-images';
import { parsePhoto } from '@/rendering/photo/render-photo';

const BYTES_PER_MEGABYTE = 1024 * 1024;
/** A small file can hold a huge blank picture, which would not fit a phone's memory once decoded. */
const MAX_SOURCE_SIZE = 6000;
const UNREADABLE_RESULT = { error: 'Picot couldn’t read this picture. Choose another one.' };

/** Null if the user cancels. `error` is shown to the user. */
export type LogoResult = { logo: MediaFile } | { error: string } | null;

function convertToLogo(sourceBytes: Uint8Array): LogoResult {
  const bytes = encodeLogo(sourceBytes);
  return bytes ? { logo: { purpose: 'logo', contentType: 'image/png', bytes } } : UNREADABLE_RESULT;
}

async function readLogoFile(): Promise<LogoResult> {
  const file = await pickFile(['image/png', 'image/jpeg']);
  if (!file) return null;
  if (file.size > MAX_LOGO_MEGABYTES * BYTES_PER_MEGABYTE) {
    return { error: `This picture is larger than ${MAX_LOGO_MEGABYTES} MB. Choose a smaller one.` };
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  if (!detectImageType(bytes)) return { error: 'The logo must be a PNG or JPEG picture.' };
  const photo = parsePhoto(bytes);
  if (photo && Math.max(photo.width, photo.height) > MAX_SOURCE_SIZE) {
    return { error: `This picture is more than ${MAX_SOURCE_SIZE} pixels across. Choose a smaller one.` };
  }
  return convertToLogo(bytes);
}

export function pickLogoFile(): Promise<LogoResult> {
  return readLogoFile().catch(() => UNREADABLE_RESULT);
}

/** The photo picker converts and downscales its result, so the limits on a file do not arise. */
export async function pickLogoPhoto(): Promise<LogoResult> {
  const result = await pickPhoto('gallery');
  if (result.status === 'picked') return convertToLogo(result.photo.bytes);
  if (result.status === 'galleryDenied') return { error: 'Picot has no access to your photos. Choose a file instead.' };
  return result.status === 'cancelled' ? null : UNREADABLE_RESULT;
}
