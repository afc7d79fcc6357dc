import { expect } from '@playwright/test';

import { test } from './support/app';
import { inspect } from './tour/inspect';
import { legs } from './tour/legs';
import { stepsOn } from './tour/steps';

const HEIGHTS = { 320: 568, 390: 844, 1024: 768 };
const LOCALES = { en: 'en-GB', de: 'de-DE' };
const USUAL_TEXT_PX = 16;

/** `TOUR=all` takes every leg in every look, and keeps the pictures in test-results/tour. */
const whole = process.env.TOUR === 'all';
const EVERY_LOOK = Object.keys(HEIGHTS).flatMap((width) =>
  ['light', 'dark', 'red'].flatMap((theme) =>
    Object.keys(LOCALES).flatMap((language) => [100, 200].map((text) => `${width} ${theme} ${language} ${text}`)),
  ),
);
/** Otherwise each leg takes the tightest look, and one of the others. Axe is slow, so it sees only that one. */
const TIGHTEST = '320 red de 200';
const OTHERS = ['390 light en 100', '1024 dark en 100'];

Object.entries(legs).forEach(([leg, walk], index) => {
  for (const look of whole ? EVERY_LOOK : [TIGHTEST, OTHERS[index % OTHERS.length]]) {
    const [width, theme, language, text] = look.split(' ');

    test.describe(look, () => {
      test.use({
        actionTimeout: 15_000,
        viewport: { width: Number(width), height: HEIGHTS[width] },
        locale: LOCALES[language],
      });

      test(`${leg}: nothing is clipped, too small, out of reach or too bright`, async ({ page, context }) => {
        test.slow(whole);
        const browser = await context.newCDPSession(page);
        await browser.send('Page.setFontSizes', { fontSizes: { standard: (USUAL_TEXT_PX * Number(text)) / 100 } });
        const faults = [];
        let stops = 0;
        async function stop(name) {
          const file = `${look.replaceAll(' ', '-')}/${leg}-${String(++stops).padStart(2, '0')}-${name}`;
          const pictures = whole ? `test-results/tour/${file}` : undefined;
          faults.push(
            ...(await inspect(page, name, { red: theme === 'red', axe: whole || look !== TIGHTEST, pictures })),
          );
        }
        await walk(page, stepsOn(page, { theme, language }, stop));
        expect(faults).toEqual([]);
      });
    });
  }
});
