import { drainPromises } from '../../src/services/clock/localClock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/spans';
import { readForecast } from '../../src/lib/weather/openMeteo';
import { openMeteoReply } from '../support/openMeteo';
import { addVoyage, DEPARTURE, openPhone } from '../support/voyages';

const KIEL = { lat: 54.4, lon: 10.2 };
const reply = (wind, at = DEPARTURE) => ({
  ok: true,
  hourly: readForecast(JSON.stringify(openMeteoReply(at, () => ({ wind })))),
});

let phone;
const status = () => phone.app.weather.state.getState();
const cached = () => phone.app.weather.cache.getState().forecast;

function moveOn(ms, position = KIEL) {
  const { clock, locator } = phone.services;
  clock.set(clock.now() + ms);
  locator.answer = { ...position, at: clock.now(), accuracyM: 5 };
}

beforeEach(async () => {
  phone = await openPhone();
  moveOn(0);
  phone.services.forecasts.answer(reply(12));
});

test('a forecast survives a restart, and offline nothing is asked for', async () => {
  await phone.app.weather.refresh();
  await phone.restart();
  phone.services.network.setOnline(false);
  moveOn(DAY_MS);
  await phone.open();
  await phone.app.weather.refresh();

  expect(cached()).toMatchObject({ ...KIEL, fetchedAt: DEPARTURE });
  expect(status()).toEqual({ busy: false, online: false, problem: null });
  expect(phone.services.forecasts.asked).toHaveLength(1);
});

test.each([
  ...['slow', 'refused', 'garbled', 'unreachable'].map((failure) => [failure, { ok: false, failure }]),
  ['garbled', reply(5, DEPARTURE - 30 * DAY_MS)],
])('a reply that is %s never replaces a good forecast', async (problem, bad) => {
  await phone.app.weather.refresh();
  const good = cached();
  phone.services.forecasts.answer(bad);
  await phone.app.weather.refresh();
  expect(status().problem).toBe(problem);
  expect(cached()).toBe(good);
});

test('without a position it says so, asks no question, and goes on when a fix comes', async () => {
  phone.services.locator.allowed.foreground = 'askable';
  await phone.app.weather.keepFresh();
  expect(status().problem).toBe('noPosition');
  expect([phone.services.forecasts.asked, phone.services.locator.shown]).toEqual([[], []]);

  await phone.deliver([phone.services.locator.answer]);
  await phone.app.weather.keepFresh();
  expect(status().problem).toBeNull();
  expect(cached()).toMatchObject(KIEL);
});

test('it fetches again after an hour or ten miles, and not before', async () => {
  const fetchesAfter = async (ms, position?) => {
    moveOn(ms, position);
    await Promise.all([phone.app.weather.keepFresh(), phone.app.weather.keepFresh()]);
    return phone.services.forecasts.asked.length;
  };
  expect(await fetchesAfter(0)).toBe(1);
  expect(await fetchesAfter(59 * MINUTE_MS)).toBe(1);
  expect(await fetchesAfter(5 * MINUTE_MS)).toBe(2);
  expect(await fetchesAfter(20 * MINUTE_MS, { lat: 54.6, lon: 10.2 })).toBe(3);
});

test('after a failure it waits five minutes, unless the connection has come back', async () => {
  const { forecasts, network } = phone.services;
  forecasts.answer({ ok: false, failure: 'unreachable' });
  await phone.app.weather.keepFresh();
  moveOn(4 * MINUTE_MS);
  await phone.app.weather.keepFresh();
  expect(forecasts.asked).toHaveLength(1);

  network.setOnline(false);
  network.setOnline(true);
  await phone.app.weather.keepFresh();
  expect(forecasts.asked).toHaveLength(2);
});

test('a locked phone fetches nothing, and logs the cached wind at a watch change', async () => {
  await phone.app.weather.refresh();
  const id = await addVoyage(phone, { watchHours: 3 });
  await phone.restart();
  for (const ms of [3 * HOUR_MS, 11 * MINUTE_MS]) {
    moveOn(ms);
    await phone.deliver([phone.services.locator.answer]);
    await drainPromises();
  }
  const { entries } = (await phone.app.logbook.read(id)).log;
  expect(entries.at(-1)).toMatchObject({ at: DEPARTURE + 3 * HOUR_MS, wind: { windKn: 12, dirDeg: 90 } });
  expect(phone.services.forecasts.asked).toHaveLength(1);
});
