import path from 'node:path';
import { servePreviewBuild } from '@/scripts/serve-preview-build';

/** Builds and serves the preview, unless PREVIEW_URL names one that is already running. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) return undefined;
  const preview = await servePreviewBuild(path.resolve('dev/dist'));
  process.env.PREVIEW_URL = preview.url;
  return () => preview.stop();
}
