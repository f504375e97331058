import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import sirv from 'sirv';

import { startApiServer } from './apiServer';

const repositoryRoot = path.resolve(import.meta.dirname, '../..');

/** Builds the development server once and serves the exported preview. Returns the teardown. */
export default async function setUpSuite(): Promise<() => Promise<void>> {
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

  // The scenes write no content, so they share one server with the sample community.
  const seededServer = await startApiServer(true);
  process.env.E2E_SEEDED_API_URL = seededServer.url;

  return async () => {
    await seededServer.stop();
    previewServer.close();
    rmSync(buildDirectory, { recursive: true });
  };
}
