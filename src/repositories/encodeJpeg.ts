import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Writes a JPEG without the source's metadata (such as GPS) to the cache, and returns its URI. */
export async function encodeJpeg(sourceUri: string, maxEdgePixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded size follows the EXIF orientation, while the size that the picker reports can be 0.
  const source = await context.renderAsync();
  if (Math.max(source.width, source.height) > maxEdgePixels) {
    const isLandscape = source.width > source.height;
    context.resize(isLandscape ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // A full-size bitmap takes tens of megabytes until it is released or garbage collected.
    [context, source, image].forEach((sharedObject) => sharedObject.release());
  }
}
