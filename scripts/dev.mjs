// Prepares the development database, then runs the server's processes and Expo together.
// With --lan, a phone on the local network can reach the API.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

const API_PORT = 8000;
const EXPO_PORT = 8081;
const PYTHON_PATH = '.venv/bin/python';

const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function requireFreePort(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => exitWithMessage(`Port ${port} is already in use.`));
  await once(server.close(), 'close');
}

if (!existsSync(`server/${PYTHON_PATH}`)) {
  exitWithMessage('The server’s packages are missing. Run: npm run setup:server');
}
await Promise.all([API_PORT, EXPO_PORT].map(requireFreePort));

console.log('Preparing the database. The first start also adds sample data.');
const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare'], {
  cwd: 'server',
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

console.log(`
App:        http://localhost:${EXPO_PORT}
API:        http://localhost:${API_PORT}
Simulator:  http://localhost:${API_PORT}/dev/ (its mailbox has the sign-in codes)
`);

const apiHost = options.lan ? '0.0.0.0' : '127.0.0.1';
const serverCommands = {
  api: `api --host ${apiHost} --port ${API_PORT}`,
  worker: 'worker',
  beat: 'beat',
};
const { result } = concurrently(
  [
    ...Object.entries(serverCommands).map(([name, command]) => ({
      name,
      command: `exec ${PYTHON_PATH} -m dev ${command}`,
      cwd: 'server',
    })),
    // Raw, so that Expo has the terminal for its QR code.
    {
      name: 'expo',
      command: `expo start dev --port ${EXPO_PORT} ${options.lan ? '--lan' : '--localhost'}`,
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => process.exit(1));
