// The entry point of worker threads: CPU-bound functions that would block the event loop.
import sharp from 'sharp';

// No image is processed twice, so the cache of libvips would only hold memory.
sharp.cache(false);
// The default is a thread per core, which would compete with the thread that answers requests.
sharp.concurrency(1);

export { compareCode, hashCode } from './code-hashing';
export { inspectPdf, renderPdfPage } from './pdf';
export { normalizePhoto } from './photos';
