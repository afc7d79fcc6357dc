import { catalogue } from '../../src/i18n/catalogue';
import { numberText } from '../../src/i18n/numberWords';
import { dateText, durationText, zoneText } from '../../src/i18n/timeWords';
import { chooseLanguage, t } from '../../src/i18n/translate';
import { palettes, tones } from '../../src/theme/palettes';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** As WCAG 2 defines it. */
function contrast(...pair) {
  const [lighter, darker] = pair
    .map((hex) => channels(hex).map((value) => value / 255))
    .map((rgb) => rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('the %s theme', (_, colors) => {
  const grounds = ['page', 'card', 'night'];
  const pairs = [
    ...['text', 'quiet', 'accent', 'good', 'caution', 'danger'].flatMap((ink) =>
      grounds.map((ground) => [ink, ground]),
    ),
    ...Object.values(tones).flatMap(({ ink, fill }) => [ink, 'text', 'quiet'].map((on) => [on, fill])),
    ['onAccent', 'accent'],
    ['onAlarm', 'alarm'],
  ];

  test('gives all text a contrast of 4.5', () => {
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  });
});

test('the red theme has nothing but reds', () => {
  const isRed = ([red, green, blue]) => green === blue && green <= red * 0.7;
  expect(Object.entries(palettes.red).filter(([, hex]) => !isRed(channels(hex)))).toEqual([]);
});

describe('the texts', () => {
  afterEach(() => chooseLanguage(['en']));

  const placeholders = (tree) =>
    typeof tree === 'string'
      ? [...new Set(tree.match(/%\{\w+\}/g))].sort()
      : Object.fromEntries(Object.entries(tree).map(([key, branch]) => [key, placeholders(branch)]));

  test('have the same placeholders in both languages', () => {
    expect(placeholders(catalogue.de)).toEqual(placeholders(catalogue.en));
  });

  test("leave a user's words as they were typed", () => {
    expect(t('common.and', { first: '%{last} $& {{x}}', last: 'Ben' })).toBe('%{last} $& {{x}} and Ben');
  });

  test('follow the first language that the app speaks', () => {
    chooseLanguage(['sv', 'de', 'en']);
    expect([t('common.back'), dateText('2027-06-01'), numberText(12.44, 1)]).toEqual(['Zurück', 'Di. 1. Juni', '12,4']);
  });

  test('round durations and name zones as a reader expects', () => {
    const plain = (text) => text.replaceAll('\u00a0', ' ');
    expect([0, 59.6, 200, 1500].map((minutes) => plain(durationText(minutes * 60_000)))).toEqual([
      '0 min',
      '1 h',
      '3 h 20 min',
      '1 d 1 h',
    ]);
    expect(['Etc/GMT+3', 'Asia/Kathmandu'].map((zone) => zoneText(zone, Date.UTC(2027, 0)))).toEqual([
      'UTC−3',
      'Asia/Kathmandu (UTC+5:45)',
    ]);
  });
});
