import { Skia, type SkImage } from '@shopify/react-native-skia';

/** Returns null if `bytes` is not a picture. The caller disposes the image. */
export function decodeImage(bytes: Uint8Array): SkImage | null {
  // On a phone, `fromBytes` copies the whole buffer and ignores the offset of a view.
  const data = Skia.Data.fromBytes(new Uint8Array(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}
