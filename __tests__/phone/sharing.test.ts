import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFiles } from '../../src/services/files/files';
import { createPrinter } from '../../src/services/printer/printer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  return file;
}

/** What another app would find at the moment the sheet opens. */
let received;
beforeEach(() => {
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    received = { name: file.name, mimeType, text: await file.text() };
  });
});

describe('files', () => {
  test('a text is written in full before it is shared, over an earlier one of that name', async () => {
    const file = { name: 'Rund Fünen.json', mimeType: 'application/json', text: '{"crew":"⛵"}' };
    await createFiles().share({ ...file, text: 'an earlier and longer export' });
    await createFiles().share(file);
    expect(received).toEqual(file);
  });

  test.each([
    [5, { kind: 'picked', text: 'Ahoy!' }],
    [4, { kind: 'tooLarge' }],
  ])(
    'a picked file without a stated size is measured against %i bytes, and its copy removed',
    async (limit, result) => {
      const copy = await cached('picked', 'Ahoy!');
      getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'picked' }] });
      expect(await createFiles().pick(limit)).toEqual(result);
      expect(copy.exists).toBe(false);
    },
  );

  test('a closed picker is no fault', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createFiles().pick(5)).toEqual({ kind: 'cancelled' });
  });
});

test.each([
  ['DE', 595, 842, 'A4'],
  [null, 595, 842, 'A4'],
  ['US', 612, 792, 'letter'],
])('a PDF for region %s is shared by name, with its margins set once', async (regionCode, width, height, size) => {
  getLocales.mockReturnValue([{ regionCode }]);
  printToFileAsync.mockImplementation(async () => ({ uri: (await cached('1234.pdf', '%PDF')).uri }));
  const html = '<html><head></head><body>Watches</body></html>';
  await createPrinter().print({ name: 'Baltic.pdf', html });

  const page = Platform.select({
    ios: { html, margins: { top: 34, right: 34, bottom: 34, left: 34 } },
    android: { html: expect.stringContaining(`@page{size:${size};margin:34pt}`) },
  });
  expect(printToFileAsync).toHaveBeenLastCalledWith({ ...page, width, height });
  expect(received).toEqual({ name: 'Baltic.pdf', mimeType: 'application/pdf', text: '%PDF' });
});
