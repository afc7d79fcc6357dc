import { createBackend } from '../../src/services/backend/backend';

const ID = '10ab5c3e-7d01-4f2a-9b6c-0e1d2f3a4b5c';
const upload = { id: ID, name: 'Biscay', archive: new Uint8Array(1) };
const backend = createBackend({ baseUrl: 'https://api.example.org/crew/' });
const fetched = jest.spyOn(globalThis, 'fetch');

beforeEach(() => fetched.mockReset().mockRejectedValue(new TypeError('no connection')));
afterEach(() => jest.useRealTimers());

test.each(['https://api.example.org', ' https://example.org:8443/crew/ ', 'http://localhost:8080', 'http://[::1]:80'])(
  '%j is an address',
  (baseUrl) => expect(createBackend({ baseUrl }).isSetUp).toBe(true),
);

test.each([
  undefined,
  '',
  'example.org',
  'http://example.org',
  'http://localhost.example.org',
  'http://127.0.0.1@example.org',
])('nothing is sent to %j', async (baseUrl) => {
  const unset = createBackend({ baseUrl });
  expect(unset.isSetUp).toBe(false);
  expect(await unset.listBackups(ID)).toEqual({ ok: false, problem: 'unreachable' });
  expect(fetched).not.toHaveBeenCalled();
});

test.each([
  [200, '<h1>Welcome to the marina Wi-Fi</h1>', 'unreachable'],
  [401, '', 'refused'],
  [403, '', 'refused'],
  [404, '<h1>Not Found</h1>', 'unreachable'],
  [413, '<h1>Too Large</h1>', 'archiveTooLarge'],
  [429, '{"error":"tooManyRequests"}', 'unreachable'],
  [503, '{"error":"unavailable"}', 'unreachable'],
])('an upload answered with %i %s is %s', async (status, body, problem) => {
  fetched.mockResolvedValue(new Response(body, { status }));
  expect(await backend.putBackup(ID, upload)).toEqual({ ok: false, problem });
  expect(fetched.mock.calls[0]?.[0]).toBe(`https://api.example.org/crew/backups/${ID}`);
});

test('a name that ends in half an emoji is still sent', async () => {
  await backend.putBackup(ID, { ...upload, name: 'Å 🐙 \ud83d' });
  expect(fetched.mock.calls[0]?.[1]?.headers).toMatchObject({ 'x-voyage-name': encodeURIComponent('Å 🐙 ') });
});

test('gives up after 15 seconds', async () => {
  jest.useFakeTimers();
  fetched.mockImplementation(
    (_url, init) => new Promise((_, reject) => init?.signal?.addEventListener('abort', reject)),
  );
  const answered = jest.fn();
  void backend.putBackup(ID, upload).then(answered);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith({ ok: false, problem: 'unreachable' });
});
