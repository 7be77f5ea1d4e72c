import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const DEFAULT_DATABASE_URL = 'mysql://ledgerline:ledgerline@127.0.0.1:3306';

/** Starts the development server's processes on a database, namespace and port of their own. */
export async function startApiServer({ isSeeded }) {
  const name = `ledgerline_e2e_${randomBytes(6).toString('hex')}`;
  const port = await getFreePort();
  const url = `http://127.0.0.1:${port}`;
  const storageDirectory = mkdtempSync(path.join(tmpdir(), name));
  const options = {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: new URL(`/${name}`, process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL).href,
      REDIS_NAMESPACE: name,
      PUBLIC_URL: url,
      STORAGE_DIRECTORY: storageDirectory,
    },
  };
  execFileSync(PYTHON_PATH, ['-m', 'dev', 'prepare', isSeeded ? '--seed' : '--no-seed'], options);
  const processes = [['api', '--port', String(port)], ['worker'], ['beat']].map((command) =>
    spawn(PYTHON_PATH, ['-m', 'dev', ...command], options),
  );
  const killProcesses = () => processes.forEach((child) => child.kill('SIGKILL'));
  process.once('exit', killProcesses);
  await expect(() => fetch(`${url}/dev/clock`)).toPass({ timeout: 120_000, intervals: [250] });
  return {
    url,
    stop() {
      killProcesses();
      execFileSync(PYTHON_PATH, ['-m', 'dev', 'drop'], options);
      rmSync(storageDirectory, { recursive: true });
    },
  };
}

async function getFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
