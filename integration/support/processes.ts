import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function waitUntil(condition: () => unknown) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export function runPostgresTool(name: string, toolArguments: string[], options = {}) {
  const binaryDirectory = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  return promisify(execFile)(join(binaryDirectory, name), toolArguments, options);
}
