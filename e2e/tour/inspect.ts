import { expect } from '@playwright/test';

import { axeFaults } from '../support/access';
import { layoutFaults } from './layoutFaults';

const MOST_SCREENFULS = 4;
const SETTLE_MS = 700;
const LOADING = '[role=status] [role=progressbar], [role=progressbar][aria-label]';

/** Counts the pixels that would spoil night vision. */
function brightPixels(page, picture) {
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const { data } = pen.getImageData(0, 0, image.width, image.height);
    let count = 0;
    for (let at = 0; at < data.length; at += 4) if (Math.max(data[at + 1], data[at + 2]) > 0.7 * data[at] + 12) count++;
    return count;
  }, picture.toString('base64'));
}

/** Moves the foremost list on by a screenful. At its end, or after the last one, it goes back and returns false. */
function scrollOn(page, last) {
  return page.evaluate((last) => {
    const list = [...document.querySelectorAll('div')].findLast(
      (box) =>
        box.scrollHeight > box.clientHeight + 1 &&
        getComputedStyle(box).overflowY === 'auto' &&
        !box.closest('[inert], [aria-hidden="true"]'),
    );
    if (!list) return false;
    const from = list.scrollTop;
    list.dataset.start ??= String(from);
    list.scrollTop += list.clientHeight - 24;
    if (!last && list.scrollTop > from) return true;
    list.scrollTop = Number(list.dataset.start);
    delete list.dataset.start;
    return false;
  }, last);
}

/** Checks what is on the screen. With `pictures`, a path, it also scrolls through it and keeps each screenful. */
export async function inspect(page, name, { red, axe, pictures }) {
  if (name !== 'planning') await expect(page.locator(LOADING)).toHaveCount(0);
  let faults = await page.evaluate(layoutFaults);
  if (faults.length > 0) {
    // A toast may still have been sliding in.
    await page.waitForTimeout(SETTLE_MS);
    faults = await page.evaluate(layoutFaults);
  }
  if (axe) faults.push(...(await axeFaults(page)));
  for (let part = 1; red || pictures; part++) {
    const picture = await page.screenshot({ path: pictures && `${pictures}-${part}.png` });
    if (red && (await brightPixels(page, picture)) > 0) faults.push('not red');
    if (!pictures || !(await scrollOn(page, part === MOST_SCREENFULS))) break;
  }
  return faults.map((fault) => `${name}: ${fault}`);
}
