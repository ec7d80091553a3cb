import type { LocalDocument } from '@/lib/device/documents-photo';

export const blobsByUri = new Map<string, Blob>();

export function createLocalDocument(
  content: Blob,
  name: string,
  mimeType: LocalDocument['mimeType'],
): LocalDocument {
  const blob = new Blob([content], { type: mimeType });
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return { uri, name, mimeType, sizeBytes: blob.size };
}

export async function convertCanvasToJpeg(canvas: HTMLCanvasElement): Promise<LocalDocument> {
  const response = await fetch(canvas.toDataURL('image/jpeg'));
  return createLocalDocument(await response.blob(), 'photo.jpg', 'image/jpeg');
}
