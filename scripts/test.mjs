import { ensurePackages } from './setup/packages.mjs';
import { run } from './setup/shell.mjs';

ensurePackages();
for (const step of ['check:format', 'check:lint', 'check:imports', 'check:types', 'check:unused', 'jest', 'e2e']) {
  console.log(`\n── ${step}`);
  run('npm', ['run', '--silent', step]);
}
