// Exports the iOS and Android bundles, and moves their source maps out of the shipped directory.
import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, renameSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const SOURCE_MAP_DIRECTORY = 'dist/native-source-maps';

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  },
);

mkdirSync(SOURCE_MAP_DIRECTORY, { recursive: true });
for (const file of readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
  if (!file.endsWith('.map')) continue;
  const platform = path.basename(path.dirname(file));
  renameSync(path.join(OUTPUT_DIRECTORY, file), path.join(SOURCE_MAP_DIRECTORY, `${platform}.map`));
}
