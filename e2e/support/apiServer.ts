import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import getPort from 'get-port';

export interface ApiServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the development server on a temporary database. */
export function startApiServer(isSeeded: boolean): Promise<ApiServer> {
  return startDevServer(['-temporary', `-seed=${isSeeded}`]);
}

/** Starts the development server on a free port, without rate limits. */
export async function startDevServer(
  flags: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<ApiServer> {
  const port = await getPort();
  const serverDirectory = process.env.E2E_SERVER_DIRECTORY ?? '';
  const server = spawn(`${serverDirectory}/devserver`, ['-rate-limit=false', ...flags], {
    cwd: serverDirectory,
    env: {
      ...process.env,
      PORT: String(port),
      CORS_ALLOWED_ORIGINS: process.env.E2E_PREVIEW_URL,
      REDIS_URL: '',
      ...environment,
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(server, 'close');

  await new Promise<void>((resolve, reject) => {
    let lastLine = '';
    createInterface(server.stderr).on('line', (line) => {
      lastLine = line;
      if (line.includes('listening')) {
        resolve();
      }
    });
    void exit.then(() => reject(new Error(`devserver exited: ${lastLine}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      server.kill();
      await exit;
    },
  };
}
