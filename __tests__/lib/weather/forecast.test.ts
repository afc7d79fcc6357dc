import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/lib/time/spans';
import { readForecast } from '../../../src/lib/weather/openMeteo';
import { hourNear, hoursFrom, stormOutlook } from '../../../src/lib/weather/outlook';
import { openMeteoReply } from '../../support/openMeteo';

const NOON = Date.parse('2027-06-01T12:00:00Z');
const NOW = NOON + 30 * MINUTE_MS;
const KIEL = { lat: 54.4, lon: 10.2 };

const read = (reply) => readForecast(JSON.stringify(reply));
const forecast = (hourAt?) => ({ ...KIEL, fetchedAt: NOW, hourly: read(openMeteoReply(NOW, hourAt)) });
const withHour = (hours, values) => forecast((time) => (time === NOON + hours * HOUR_MS ? values : {}));

describe('a reply', () => {
  test('is read by column, with its times in UTC', () => {
    const { hourly } = withHour(0, { wind: 18.2, gust: 27.5, dir: 240, pressure: 1009.4 });
    expect(hourly[12]).toEqual({ time: NOON, windKn: 18.2, gustKn: 27.5, dirDeg: 240, pressureHpa: 1009.4 });
  });

  test('keeps nulls unknown and reads 360 as north', () => {
    const { hourly } = withHour(0, { wind: null, gust: null, dir: 360, pressure: null });
    expect(hourly[12]).toEqual({ time: NOON, windKn: null, gustKn: null, dirDeg: 0, pressureHpa: null });
  });

  const good = openMeteoReply(NOW);
  test.each([
    ['a marina login page', '<html>Welcome</html>'],
    ['text appended in mid-stream', `${JSON.stringify(good).slice(0, 900)}Unexpected error`],
    ['an error object', '{"error":true,"reason":"Latitude must be in range"}'],
    ['a short column', JSON.stringify({ ...good, hourly: { ...good.hourly, wind_gusts_10m: [20] } })],
    ['another unit', JSON.stringify({ ...good, hourly_units: { wind_speed_10m: 'm/s' } })],
    ['local times', JSON.stringify({ ...good, utc_offset_seconds: 7200 })],
    ['no wind at all', JSON.stringify(openMeteoReply(NOW, () => ({ wind: null })))],
    ['a negative wind', JSON.stringify(openMeteoReply(NOW, () => ({ wind: -999 })))],
  ])('with %s is refused', (_, body) => expect(readForecast(body)).toBeNull());
});

describe('the storm warning', () => {
  test.each([
    [{ wind: 27.9, gust: 33.9 }, 'clear'],
    [{ wind: 28, gust: 20 }, 'warning'],
    [{ wind: 10, gust: 34 }, 'warning'],
    [{ wind: 30, gust: null }, 'warning'],
    [{ wind: null, gust: 40 }, 'warning'],
    [{ wind: 10, gust: null }, 'unknown'],
    [{ wind: null, gust: 10 }, 'unknown'],
  ])('for an hour of %j is %s', (values, state) => {
    expect(stormOutlook(withHour(5, values), NOW).state).toBe(state);
  });

  test.each([
    [-1, 'clear'],
    [0, 'warning'],
    [24, 'warning'],
    [25, 'clear'],
  ])('for a gale %i hours from the present one is %s', (hours, state) => {
    expect(stormOutlook(withHour(hours, { wind: 35 }), NOW).state).toBe(state);
  });

  test('follows the clock over one cached forecast', () => {
    const cached = withHour(60, { wind: 31, gust: 42 });
    const after = (days) => stormOutlook(cached, NOW + days * DAY_MS);
    expect(after(1)).toEqual({ state: 'clear' });
    expect(after(2)).toEqual({ state: 'warning', from: NOON + 60 * HOUR_MS, windKn: 31, gustKn: 42 });
    expect(after(3)).toEqual({ state: 'clear' });
    expect(after(6)).toEqual({ state: 'unknown' });
  });

  test('is raised even where the forecast runs out', () => {
    expect(stormOutlook(withHour(150, { gust: 40 }), NOW + 6 * DAY_MS).state).toBe('warning');
  });

  test('is unknown without a forecast', () => expect(stormOutlook(null, NOW).state).toBe('unknown'));
});

test('48 hours are there late in the evening too', () => {
  const hours = hoursFrom(forecast(), NOW + 11 * HOUR_MS, 48);
  expect(hours).toHaveLength(48);
  expect(hours[0].time).toBe(NOON + 11 * HOUR_MS);
});

test('the hour near a moment is the closest one, at the place of the forecast only', () => {
  expect(hourNear(forecast(), NOW - MINUTE_MS, KIEL).time).toBe(NOON);
  expect(hourNear(forecast(), NOW + MINUTE_MS, KIEL).time).toBe(NOON + HOUR_MS);
  expect(hourNear(forecast(), NOW, { lat: 56, lon: 10.2 })).toBeNull();
  expect(hourNear(forecast(), NOW + 8 * DAY_MS, KIEL)).toBeNull();
});
