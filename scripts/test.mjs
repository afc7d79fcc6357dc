import { exec } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { ensurePackages } from './setup/packages.mjs';
import { root, run } from './setup/shell.mjs';

// Each of these keeps only one core busy, so they run side by side, the slowest first.
const waiting = ['check:lint', 'check:types', 'check:format', 'check:unused', 'check:imports'];

const check = (step) =>
  new Promise((resolve) =>
    exec(`npm run --silent ${step}`, { cwd: root }, (error, stdout, stderr) => {
      console.log(`\n── ${step}\n${stdout}${stderr}${error ? `Failed: ${step}` : ''}`.trimEnd());
      if (error) process.exitCode = 1;
      resolve();
    }),
  );

async function checkInTurn() {
  while (waiting.length > 0) await check(waiting.shift());
}

ensurePackages();
await Promise.all(Array.from({ length: Math.min(3, availableParallelism()) }, checkInTurn));
if (process.exitCode) process.exit();

for (const step of ['jest', 'e2e']) {
  console.log(`\n── ${step}`);
  run('npm', ['run', '--silent', step]);
}
