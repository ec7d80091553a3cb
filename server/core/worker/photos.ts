import sharp from 'sharp';
import { MAX_PHOTO_MEGAPIXELS } from '@/shared/rules/documents';

type PhotoResult = { jpeg: Uint8Array } | { errorCode: 'file_corrupt' | 'file_too_many_pixels' };

// A larger bitmap can exceed the memory of the phone that displays it.
const MAX_STORED_SIDE_PIXELS = 3200;

/** Encodes a photo as an upright JPEG without metadata. */
export async function normalizePhoto(content: Uint8Array): Promise<PhotoResult> {
  // 'error' accepts the decoder warnings that the JPEGs of some phone cameras cause.
  const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
  try {
    const { width, height } = await image.metadata();
    if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) return { errorCode: 'file_too_many_pixels' };

    const jpeg = await image
      .autoOrient()
      .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: 88 })
      .toBuffer();
    return { jpeg };
  } catch {
    return { errorCode: 'file_corrupt' };
  }
}
