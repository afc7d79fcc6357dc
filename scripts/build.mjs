// Also the package's `prepare` script, so that a packed or git-installed copy holds the browser build.
import { ensureWebBuild } from './setup/webBuild.mjs';

ensureWebBuild();
