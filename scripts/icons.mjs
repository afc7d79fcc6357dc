// Draws the app's icons from assets/icon/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './setup/chromium.mjs';

const mark = readFileSync('assets/icon/mark.svg', 'utf8');
const white = mark.replace(/#\w{6}/g, '#fff');
// Android crops an adaptive icon to its middle two thirds.
const icons = [
  { name: 'icon', sizePx: 1024, share: 0.8, svg: mark, ground: '#0b1622' },
  { name: 'foreground', sizePx: 1024, share: 0.58, svg: mark },
  { name: 'monochrome', sizePx: 1024, share: 0.58, svg: white },
  { name: 'notification', sizePx: 96, share: 1, svg: white },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, sizePx, share, svg, ground } of icons) {
  const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
  const style = `margin:0;height:100vh;display:grid;place-items:center;background:${ground ?? 'none'}`;
  await page.setContent(`<body style="${style}"><div style="width:${share * 100}%;display:grid">${svg}</div>`);
  await page.screenshot({ path: `assets/icon/${name}.png`, omitBackground: !ground });
}
await browser.close();
