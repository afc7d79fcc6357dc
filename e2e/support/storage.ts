import type { Page } from '@playwright/test';

/** Puts records into the browser's storage, from a page of the app's address that is not the app. */
export const storeInBrowser = (page: Page, records: [key: string, text: string][]) =>
  page.evaluate(async (json) => {
    const opening = indexedDB.open('crew-watch');
    opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('records'));
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const transaction = opening.result.transaction('records', 'readwrite');
    for (const [key, text] of JSON.parse(json)) transaction.objectStore('records').put(text, key);
    await new Promise((resolve) => transaction.addEventListener('complete', resolve));
  }, JSON.stringify(records));

/** Waits until the app has stored what it set out to. A test can reload sooner after a tap than any user. */
export const storageAtRest = (page: Page) =>
  page.evaluate(async () => {
    const opening = indexedDB.open('crew-watch');
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const { transaction } = IDBDatabase.prototype;
    let busy = true;
    IDBDatabase.prototype.transaction = function (...request) {
      busy = true;
      return transaction.apply(this, request);
    };
    while (busy) {
      busy = false;
      // It takes its turn behind the app's own.
      const last = transaction.call(opening.result, 'records', 'readwrite');
      last.objectStore('records').count();
      await new Promise((resolve) => last.addEventListener('complete', resolve));
    }
  });
