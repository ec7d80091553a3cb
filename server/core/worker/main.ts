// The entry point of worker threads: CPU-bound functions that would block the event loop.
export { compareCode, hashCode } from './code-hashing';
