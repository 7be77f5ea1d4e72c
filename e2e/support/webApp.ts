import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const DEV_DIRECTORY = path.join(__dirname, '../../dev');
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

/** Exports the development entry for the browser. E2E_REUSE_EXPORT=1 keeps the last export. */
export function exportWebApp() {
  if (process.env.E2E_REUSE_EXPORT) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the export on loopback, with index.html for every path that is not a file. */
export async function serveWebApp() {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1');
    const requestedPath = path.join(EXPORT_DIRECTORY, decodeURIComponent(pathname));
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    response.setHeader('Cache-Control', 'max-age=3600');
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
