import { execFileSync } from 'node:child_process';
import express from 'express';
import { startLoopbackServer, type LoopbackServer } from '@/dev/server/loopback-server';

/** Builds the browser preview into the absolute `outputDirectory`, and serves it. */
export function servePreviewBuild(outputDirectory: string): Promise<LoopbackServer> {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: 'dev',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  return startLoopbackServer(0, express.static(outputDirectory), (_request, response) =>
    response.sendFile('index.html', { root: outputDirectory }),
  );
}
