import { ensureChromium } from './setup/chromium.mjs';
import { ensurePackages } from './setup/packages.mjs';
import { run } from './setup/shell.mjs';
import { ensureWebBuild } from './setup/webBuild.mjs';

ensurePackages();
ensureChromium();
ensureWebBuild();
run('playwright', ['test', ...process.argv.slice(2)]);
