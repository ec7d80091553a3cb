import { build } from 'esbuild';

/** Source paths by bundle name. */
export const SERVER_ENTRY_POINTS = {
  main: 'server/main.ts',
  cli: 'server/cli.ts',
  worker: 'server/core/worker/main.ts',
};

/** `outputDirectory` must be two levels below the project root, like the source directories. */
export async function bundleServer(
  outputDirectory: string,
  entryPoints: Record<string, string> = SERVER_ENTRY_POINTS,
): Promise<void> {
  await build({
    entryPoints,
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
