import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MARGIN_PT, onPaper, paperFor } from '../../lib/print/paper';
import type { Printer } from './types';

const margins = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };

export function createPrinter(): Printer {
  return {
    async print({ name, html }) {
      const paper = paperFor(getLocales()[0].regionCode);
      // iOS takes the margins as an option, Android from the style sheet.
      const page = Platform.OS === 'ios' ? { html, margins } : { html: onPaper(html, paper) };
      const { uri } = await printToFileAsync({ ...page, width: paper.width, height: paper.height });
      const named = new File(Paths.cache, name);
      await new File(uri).move(named, { overwrite: true });
      await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
    },
  };
}
