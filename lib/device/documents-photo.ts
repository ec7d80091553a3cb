import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { DOCUMENT_SIDE_PIXELS } from '@/shared/rules/documents';

/** A file in the app's cache, ready for upload. */
export interface LocalDocument {
  uri: string;
  name: string;
  mimeType: 'image/jpeg' | 'application/pdf';
  sizeBytes: number;
}

/**
 * Encodes every photo again, even a small one: the server cannot decode HEIC. The manipulator
 * applies the EXIF orientation on load, so the size is read from it and not from the picker.
 */
export async function convertPhotoToJpeg(sourceUri: string): Promise<LocalDocument> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > DOCUMENT_SIDE_PIXELS) {
    const longerSide = original.width > original.height ? 'width' : 'height';
    context.resize({ [longerSide]: DOCUMENT_SIDE_PIXELS });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // The garbage collector may hold a full-size native bitmap for a long time.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return { uri, name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: new File(uri).size };
}
