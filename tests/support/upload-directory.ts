import { rename } from 'node:fs/promises';
import type { TestHarness } from './test-harness';

/** The directory is renamed, because permission bits do not stop a test that runs as root. */
export async function runWithoutUploadDirectory(server: TestHarness, sendRequest) {
  const directory = server.context.settings.UPLOAD_DIRECTORY;
  await rename(directory, `${directory}-unmounted`);
  return sendRequest().finally(() => rename(`${directory}-unmounted`, directory));
}
