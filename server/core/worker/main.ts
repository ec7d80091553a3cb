// The entry point of worker threads: CPU-bound functions that would block the event loop.
import sharp from 'sharp';

// No image is processed twice, so the cache of libvips would only hold memory.
sharp.cache(false);

export { compareCode, hashCode } from './code-hashing';
export { inspectPdf, renderPdfPage } from './pdf';
export { normalizePhoto } from './photos';
