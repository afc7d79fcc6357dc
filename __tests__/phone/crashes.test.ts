/** The real Sentry SDK, sending to a server of our own. */
import { createServer, request } from 'node:http';

const SECRETS = ['54.3367', '10.185', 'Annika', 'seasick', 'open-meteo', 'https:', '0b9c6f1e-52a7', '127.0.0.1'];
const WEATHER_URL = 'https://api.open-meteo.com/v1/forecast?latitude=54.3367&longitude=10.185';
const HERMES_FRAME = '    at saveEntry (address at /data/0b9c6f1e-52a7/Annika.app/main.jsbundle:1:48210)';

const mockLoaded = jest.fn();
jest.mock('../../src/services/crashes/sentry', () => {
  mockLoaded();
  return jest.requireActual('../../src/services/crashes/sentry');
});

let server, dsn, createCrashes;
let received = [];
let attempts = 0;
let reachable = true;

/** The preset has no working fetch. */
const post = (url, { body }) =>
  new Promise((resolve, reject) => {
    attempts++;
    if (!reachable) return reject(new TypeError('Network request failed'));
    const done = (reply) => resolve({ status: reply.resume().statusCode, headers: new Map() });
    request(url, { method: 'POST', agent: false }, done).on('error', reject).end(body);
  });

function failure(message, more = {}) {
  const error = new RangeError(message);
  return Object.assign(error, { stack: `RangeError: ${message}\n${HERMES_FRAME}` }, more);
}

async function sent() {
  await new Promise((resolve) => setTimeout(resolve));
  await require('@sentry/react-native').flush();
  return received.map((envelope) => JSON.parse(envelope.split('\n')[2]));
}

beforeAll(async () => {
  server = createServer(async (incoming, reply) => {
    received.push((await incoming.toArray()).join(''));
    reply.end('{}');
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  dsn = `http://key@127.0.0.1:${server.address().port}/1`;
  Object.defineProperty(globalThis, 'fetch', { value: post, configurable: true, writable: true });
  ({ createCrashes } = require('../../src/services/crashes/crashes'));
});
afterAll(() => server.close());
beforeEach(() => {
  received = [];
});

test.each([undefined, ''])('with the DSN %j Sentry is not even loaded', async (none) => {
  createCrashes({ dsn: none }).report(new Error('lost'));
  await new Promise((resolve) => setTimeout(resolve));
  expect(mockLoaded).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  const appHandler = jest.fn();
  const initNativeSdk = jest.fn();
  let crashes;

  beforeAll(() => {
    let handler = appHandler;
    globalThis.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
    require('react-native').NativeModules.RNSentry = { initNativeSdk, addListener() {}, removeListeners() {} };
    // Sentry starts a timer on import, which would keep Jest running.
    const interval = jest.spyOn(globalThis, 'setInterval').mockReturnValue(0);
    require('@sentry/react-native');
    interval.mockRestore();
    crashes = createCrashes({ dsn });
  });

  test('an error is sent with its class, code and place in the code', async () => {
    crashes.report(failure('Annika is seasick', { code: 'ERR_LOCATION_UNAUTHORIZED' }));
    const [event] = await sent();
    expect(event.exception.values).toEqual([
      {
        type: 'RangeError',
        value: 'ERR_LOCATION_UNAUTHORIZED',
        mechanism: { type: 'generic', handled: true },
        stacktrace: {
          frames: [{ filename: 'app:///main.jsbundle', function: 'saveEntry', lineno: 1, colno: 48211, in_app: true }],
        },
      },
    ]);
    expect(event.contexts.os.name).toBe(require('react-native').Platform.OS);
    expect(Object.keys(event).sort().join(' ')).toBe(
      'contexts environment event_id exception level platform release sdk timestamp',
    );
    expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
  });

  test('no position, name, note, address or install id leaves, however it gets into an error', async () => {
    const sentry = require('@sentry/react-native');
    sentry.addBreadcrumb({ type: 'http', data: { url: WEATHER_URL } });
    sentry.setUser({ id: '0b9c6f1e-52a7' });
    sentry.setExtra('note', 'seasick');
    const errors = [
      failure(`GET ${WEATHER_URL} failed`),
      failure(`Bad note:\n    at Annika (54.3367:10:185)\nAnnika@${WEATHER_URL}:1:2\n at seasick (Annika.js:54:3)`),
      failure('wrapped', { cause: failure('Annika'), name: 'Annika', code: '0b9c6f1e-52a7', lat: 54.3367 }),
      'Annika is seasick',
      { Annika: 'seasick', lat: 54.3367 },
      null,
    ];
    errors.forEach(crashes.report);
    sentry.captureMessage('Annika');

    expect((await sent()).length).toBeGreaterThanOrEqual(errors.length);
    // A timestamp's digits can spell a position by chance.
    const wire = received.join('\n').replace(/"(timestamp|sent_at)":[^,}]+/g, '');
    expect(SECRETS.filter((secret) => wire.includes(secret))).toEqual([]);
    expect(wire).not.toContain('breadcrumbs');
  });

  test('an uncaught error is sent as fatal and still reaches React Native', async () => {
    const error = failure('Annika fell over');
    await globalThis.ErrorUtils.getGlobalHandler()(error, true);
    expect(await sent()).toMatchObject([{ level: 'fatal', exception: { values: [{ value: 'Message withheld' }] } }]);
    expect(appHandler).toHaveBeenCalledWith(error, true);
  });

  test('the native SDKs, whose events cannot be filtered, are never started', () => {
    expect(require('@sentry/react-native').getClient().getOptions().enableNative).toBe(false);
    expect(initNativeSdk).not.toHaveBeenCalled();
  });

  test('an event that cannot be delivered is dropped, not kept for later', async () => {
    [reachable, attempts] = [false, 0];
    crashes.report(failure('offline', { code: 'ERR_OFFLINE' }));
    await sent();
    reachable = true;
    crashes.report(failure('online', { code: 'ERR_ONLINE' }));
    expect((await sent()).map((event) => event.exception.values[0].value)).toEqual(['ERR_ONLINE']);
    expect(attempts).toBe(2);
  });
});
