import type { DocumentService } from '@/lib/device/documents';
import { DOCUMENT_SIDE_PIXELS } from '@/shared/rules/documents';
import { FakeCamera } from './FakeCamera';
import { blobsByUri, convertCanvasToJpeg, createLocalDocument } from './local-documents';

function pickFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function drawResizedPhoto(file: File): Promise<HTMLCanvasElement> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, DOCUMENT_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export const fakeDocuments: DocumentService = {
  requestCameraPermission: async () => true,
  Camera: FakeCamera,
  async pickPhoto() {
    const file = await pickFile('image/*');
    return file ? convertCanvasToJpeg(await drawResizedPhoto(file)) : null;
  },
  async pickPdf() {
    const file = await pickFile('application/pdf');
    return file ? createLocalDocument(file, file.name, 'application/pdf') : null;
  },
  createUploadBody({ uri, name }) {
    const body = new FormData();
    body.append('file', blobsByUri.get(uri) ?? new Blob(), name);
    return body;
  },
};
