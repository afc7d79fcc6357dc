import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from './src/shell/Root';
// Defines the location task before React mounts.
import { runningApp } from './src/shell/runtime';

registerRootComponent(() => createElement(Root, { app: runningApp }));
