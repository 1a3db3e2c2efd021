import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAXIMUM_SIDE_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

/** Re-encodes the image as a JPEG without metadata and returns the URI of the temporary result. */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image gives the size after EXIF rotation; the picker may report 0.
  const original = await context.renderAsync();
  const { width, height } = original;
  const scale = Math.min(1, MAXIMUM_SIDE_PIXELS / Math.max(width, height));
  const resized = await context
    .resize({ width: Math.max(1, Math.round(width * scale)) })
    .renderAsync();
  try {
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    [original, resized, context].forEach((nativeObject) => nativeObject.release());
  }
}
