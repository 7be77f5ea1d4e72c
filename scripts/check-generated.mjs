// Fails if server/openapi.json or src/api/generated differs from what the server's code yields.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readGeneratedFiles() {
  const clientPaths = readdirSync('src/api/generated', { recursive: true })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => path.join('src/api/generated', name));
  return ['server/openapi.json', ...clientPaths.sort()]
    .map((file) => readFileSync(file, 'utf8'))
    .join();
}

const contentBefore = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
if (readGeneratedFiles() !== contentBefore) {
  console.error('The generated API files were out of date and have been rewritten. Commit them.');
  process.exit(1);
}
