import { getLocales } from 'expo-localization';

import { onPaper, paperFor } from '../../lib/print/paper';
import type { Printer } from './types';

/** expo-print would print the app's own page, so the document goes into a hidden frame. */
export function createPrinter(): Printer {
  let previous: HTMLIFrameElement | undefined;
  return {
    async print({ name, html }) {
      // Some browsers return from print() while the dialog is open, so a frame stays until the next one.
      previous?.remove();
      const frame = (previous = document.createElement('iframe'));
      frame.title = name;
      frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
      frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
      frame.srcdoc = onPaper(html, paperFor(getLocales()[0].regionCode));
      await new Promise((loaded) => {
        frame.onload = loaded;
        document.body.append(frame);
      });
      frame.contentWindow?.print();
    },
  };
}
