import { createServer } from 'node:http';

import { createForecasts } from '../../src/services/forecasts/forecasts';
import { openMeteoReply } from '../support/openMeteo';

const BOAT = { lat: 59.33412, lon: -18.05678 };
const body = JSON.stringify(openMeteoReply(Date.parse('2027-06-01T12:00:00Z')));

let server, baseUrl, asked, respond;

beforeEach(async () => {
  server = createServer((request, response) => {
    asked = new URL(request.url, baseUrl);
    respond(response);
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  baseUrl = `http://127.0.0.1:${server.address().port}/`;
});

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

test('asks for seven days at sea, at a rounded position', async () => {
  respond = (response) => response.end(body);
  const reply = await createForecasts({ baseUrl }).fetch(BOAT);
  expect(reply.hourly).toHaveLength(168);
  expect(asked.pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(asked.searchParams)).toEqual({
    latitude: '59.33',
    longitude: '-18.06',
    hourly: 'wind_speed_10m,wind_gusts_10m,wind_direction_10m,pressure_msl',
    wind_speed_unit: 'kn',
    forecast_days: '7',
    timezone: 'UTC',
    cell_selection: 'sea',
  });
});

test('sends the key as one parameter', async () => {
  respond = (response) => response.end(body);
  await createForecasts({ baseUrl, apiKey: 'a&b=c' }).fetch(BOAT);
  expect(asked.searchParams.get('apikey')).toBe('a&b=c');
});

test.each([
  ['refused', (response) => response.writeHead(429).end('{"error":true,"reason":"Too many requests"}')],
  ['garbled', (response) => response.end(`${body}Unexpected error`)],
  ['unreachable', (response) => response.destroy()],
])('names a reply that is %s', async (failure, reply) => {
  respond = reply;
  expect(await createForecasts({ baseUrl }).fetch(BOAT)).toEqual({ ok: false, failure });
});

test('gives up on a body that stalls', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  respond = (response) => response.write(body.slice(0, 100), timers.mock.calls.find(([, ms]) => ms === 20_000)[0]);
  expect(await createForecasts({ baseUrl }).fetch(BOAT)).toEqual({ ok: false, failure: 'slow' });
});
