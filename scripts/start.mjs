import { ensurePackages } from './setup/packages.mjs';
import { ensureWebBuild } from './setup/webBuild.mjs';

ensurePackages();
ensureWebBuild();
await import('../bin/crew-watch.mjs');
