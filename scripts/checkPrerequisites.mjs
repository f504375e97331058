// Stops `npm run dev` with one line if Go is missing or Metro's port is in use.
// The server checks its own port and the database.
import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { exit, stderr } from 'node:process';

const metroPort = 8081;

/** @param {string} message */
function exitWithError(message) {
  stderr.write(`${message}\n`);
  exit(1);
}

if (spawnSync('go', ['version']).error) {
  exitWithError('go is not on PATH; install Go 1.26 or later');
}

const probe = createServer();
probe.on('error', () =>
  exitWithError(`port ${metroPort} is in use; stop the process that uses it`),
);
probe.listen(metroPort, 'localhost', () => probe.close());
