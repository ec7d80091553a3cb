import { build } from 'esbuild';

const ENTRY_POINTS = {
  main: 'server/main.ts',
  cli: 'server/cli.ts',
  worker: 'server/core/worker/main.ts',
};

type EntryName = keyof typeof ENTRY_POINTS;

/** `outputDirectory` must be two levels below the project root, like the source directories. */
export async function bundleServer(
  outputDirectory: string,
  entryNames: EntryName[] = ['main', 'cli', 'worker'],
): Promise<void> {
  await build({
    entryPoints: entryNames.map((name) => ({ in: ENTRY_POINTS[name], out: name })),
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
  });
}
