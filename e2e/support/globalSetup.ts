import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import sirv from 'sirv';

const repositoryRoot = path.resolve(import.meta.dirname, '../..');

/** Builds the development server once and serves the exported preview. Returns the teardown. */
export default async function setUpSuite(): Promise<() => void> {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'degul-e2e-'));
  process.env.E2E_SERVER_DIRECTORY = buildDirectory;
  execFileSync('go', ['build', '-o', buildDirectory, './dev/devserver'], {
    cwd: path.join(repositoryRoot, 'server'),
    stdio: 'inherit',
  });

  const port = await getPort();
  const previewServer = createServer(
    sirv(path.join(repositoryRoot, 'apps/mobile/dev/dist'), { single: true }),
  );
  previewServer.listen(port, '127.0.0.1');
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${port}`;

  return () => {
    previewServer.close();
    rmSync(buildDirectory, { recursive: true });
  };
}
