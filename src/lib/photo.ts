/** Pixels on the longer side of a photo after it has been picked. */
export const MAX_PHOTO_SIZE = 2048;

/** An upright PNG or JPEG of at most `MAX_PHOTO_SIZE` pixels a side. */
export interface Photo {
  bytes: Uint8Array;
  width: number;
  height: number;
}
