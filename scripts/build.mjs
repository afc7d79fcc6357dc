// Also the package's `prepare` script, so that a packed or git-installed copy holds the browser build.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { ensurePackages } from './setup/packages.mjs';
import { root } from './setup/shell.mjs';
import { ensureWebBuild } from './setup/webBuild.mjs';

// `npm pack` runs this in a fresh clone too. An install that has just left out the dev packages is not undone.
if (!existsSync(join(root, 'node_modules/expo'))) ensurePackages();
ensureWebBuild();
