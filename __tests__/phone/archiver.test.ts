import { strToU8, zipSync } from 'fflate';
import { NativeModules } from 'react-native';

import { createArchiver } from '../../src/services/archiver/archiver';
import { createLocalArchiver } from '../../src/services/archiver/localArchiver';

/** Files by plain path. The cache folder has a space in its name, which its URI escapes. */
const mockDisk = new Map<string, Uint8Array | 'folder'>();

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    path: string;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri.replace(/\/$/, '')}/${name}`;
      this.path = decodeURIComponent(this.uri.slice('file://'.length));
    }
    get exists() {
      return mockDisk.has(this.path);
    }
    get size() {
      return mockDisk.get(this.path)?.length ?? 0;
    }
    create() {
      if (this.exists) throw new Error('It already exists');
      mockDisk.set(this.path, 'folder');
    }
    delete() {
      for (const path of mockDisk.keys()) if (path.startsWith(this.path)) mockDisk.delete(path);
    }
    write = async (content: string | Uint8Array) => void mockDisk.set(this.path, Buffer.from(content));
    bytes = async () => mockDisk.get(this.path);
    text = async () => Buffer.from(mockDisk.get(this.path)!).toString();
  }
  return { File: Entry, Directory: Entry, Paths: { cache: { uri: 'file:///Crew%20Watch/cache/' } } };
});

// The library's own JavaScript runs, on a native side that does the same work with fflate.
const { unzipSync } = require('fflate');
const entriesOf = (path: string) => Object.entries<Uint8Array>(unzipSync(mockDisk.get(path)));
const native = {
  addListener() {},
  removeListeners() {},
  async zipFiles([source]: [string], target: string) {
    mockDisk.set(target, zipSync({ [source.split('/').pop()!]: new Uint8Array(mockDisk.get(source) as Uint8Array) }));
  },
  listContents: jest.fn(async (source: string) =>
    entriesOf(source).map(([path, bytes]) => ({ path, size: bytes.length })),
  ),
  unzip: jest.fn(async (source: string, target: string) => {
    for (const [path, bytes] of entriesOf(source)) mockDisk.set(`${target}/${path}`, bytes);
  }),
};
NativeModules.RNZipArchive = native;

const TEXT = '{"name":"Åland ⛵"}';
const phone = createArchiver();
const browser = createLocalArchiver();

afterEach(() => {
  expect([...mockDisk.keys()]).toEqual([]);
  jest.clearAllMocks();
});

describe.each([
  ['a phone', phone, browser],
  ['a browser', browser, phone],
])('%s', (_name, archiver, other) => {
  test('opens what the other packed', async () => {
    expect(await archiver.unpack(await other.pack(TEXT), 100)).toEqual({ ok: true, text: TEXT });
  });

  test('refuses a text over the cap without unpacking it', async () => {
    const archive = await other.pack('x'.repeat(1001));
    expect(await archiver.unpack(archive, 1000)).toEqual({ ok: false, problem: 'tooLarge' });
    expect(native.unzip).not.toHaveBeenCalled();
    expect(await archiver.unpack(archive, 1001)).toMatchObject({ ok: true });
  });

  test.each([strToU8('no zip'), zipSync({ 'photo.jpg': strToU8('x') })])(
    'calls anything else damaged',
    async (bytes) => {
      expect(await archiver.unpack(bytes, 1000)).toEqual({ ok: false, problem: 'damaged' });
    },
  );
});

test('a phone does not read a text that is larger than its archive said', async () => {
  native.listContents.mockResolvedValueOnce([{ path: 'voyage.json', size: 1 }]);
  expect(await phone.unpack(await browser.pack('x'.repeat(1001)), 1000)).toEqual({ ok: false, problem: 'tooLarge' });
});

test('jobs at once do not mix, and what a killed process left is removed', async () => {
  mockDisk.set('/Crew Watch/cache/backup', 'folder').set('/Crew Watch/cache/backup/voyage.zip', strToU8('half'));
  const archives = await Promise.all(['one', 'two'].map(phone.pack));
  expect(await Promise.all(archives.map((archive) => phone.unpack(archive, 100)))).toMatchObject([
    { text: 'one' },
    { text: 'two' },
  ]);
});
