// Fails if a production bundle holds development code, or if the Android export is too large.
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

interface ExportMetadata {
  fileMetadata: { android: { bundle: string; assets: { path: string }[] } };
}

const NATIVE_DIRECTORY = 'dist/native';
const SOURCE_MAP_DIRECTORIES = ['dist/server', 'dist/native-source-maps'];
const DEVELOPMENT_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|tests|bench|scripts)\//;
const MAX_BYTECODE_MEGABYTES = 7;
const MAX_EXPORT_MEGABYTES = 10;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function reportCheck(isPassing: boolean, description: string): void {
  console.log(`${isPassing ? 'ok  ' : 'FAIL'} ${description}`);
  if (!isPassing) process.exitCode = 1;
}

function getMegabytes(exportPaths: string[]): number {
  return (
    exportPaths.reduce((sum, file) => sum + statSync(path.join(NATIVE_DIRECTORY, file)).size, 0) /
    1e6
  );
}

for (const directory of SOURCE_MAP_DIRECTORIES) {
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => readJson<{ sources: string[] }>(path.join(directory, name)).sources);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  reportCheck(
    sources.length > 0 && developmentSources.length === 0,
    `${directory}: ${sources.length} sources, from development: ${developmentSources.join(', ') || 'none'}`,
  );
}

const { bundle, assets } = readJson<ExportMetadata>(`${NATIVE_DIRECTORY}/metadata.json`)
  .fileMetadata.android;
const bytecodeMegabytes = getMegabytes([bundle]);
const exportMegabytes = getMegabytes([bundle, ...new Set(assets.map((asset) => asset.path))]);
reportCheck(
  bytecodeMegabytes <= MAX_BYTECODE_MEGABYTES,
  `Android bytecode: ${bytecodeMegabytes.toFixed(2)} MB of ${MAX_BYTECODE_MEGABYTES}`,
);
reportCheck(
  exportMegabytes <= MAX_EXPORT_MEGABYTES,
  `Android export: ${exportMegabytes.toFixed(2)} MB of ${MAX_EXPORT_MEGABYTES}`,
);
