import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** The test run's build of an entry point that global-setup.ts names. */
export function getBundlePath(bundleName: string) {
  return path.join(process.env.TEST_RUN_DIRECTORY!, `${bundleName}.mjs`);
}

/** Runs a bundle in its own process, and waits until it listens. */
export async function startServerProcess(bundleName: string, env) {
  const child = spawn(process.execPath, [getBundlePath(bundleName)], {
    env,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logLines: string[] = [];

  const port = await new Promise((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`the server exited at start-up (code ${code})`)));
    createInterface(child.stdout!).on('line', (line) => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.msg === 'server listening') resolve(entry.port);
    });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    logLines,
    /** Resolves to the exit code. */
    sendSignal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
    /** Resolves to the process's reply. */
    async sendMessage(message: string) {
      child.send(message);
      const [reply] = await once(child, 'message');
      return reply;
    },
  };
}
