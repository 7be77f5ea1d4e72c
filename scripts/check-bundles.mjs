// Exports the production entry for iOS and Android, and fails if a bundle holds development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|src\/testing)\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ledgerline-export-'));
const exportArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
// Hermes ships no compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode');
execFileSync('npx', ['expo', ...exportArguments], {
  env: { LEDGERLINE_API_URL: 'https://ledgerline.example.com', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of PLATFORMS) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const problems = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  // Without this, a change in how sources are named would make the check pass vacuously.
  if (!sources.some((source) => /^\/?src\/features\//.test(source))) problems.push('no src/ files');
  if (problems.length > 0) {
    console.error(`${platform} bundle: ${problems.join(', ')}`);
    process.exitCode = 1;
  }
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB`);
}
rmSync(outputDirectory, { recursive: true });
