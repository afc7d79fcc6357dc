import { readFileSync } from 'node:fs';

import { requireOptionalNativeModule } from 'expo';

import { widgetDe } from '../../src/i18n/de/widget';
import { widgetEn } from '../../src/i18n/en/widget';
import { widgetTimeline } from '../../src/lib/widget/timeline';
import { createWidget } from '../../src/services/widget/widget';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const ANDROID = 'modules/watch-widget/android/src/main';
const KOTLIN = `${ANDROID}/java/app/crewwatch/widget`;
const read = (file) => readFileSync(file, 'utf8');
const captured = (file, pattern) => [...read(file).matchAll(pattern)].map((match) => match[1]);
const frames = widgetTimeline(null, 0, widgetEn);

test.each([`${KOTLIN}/WatchWidgetModule.kt`, 'modules/watch-widget/ios/WatchWidgetModule.swift'])(
  'the service calls the module and function that %s declares',
  async (file) => {
    const [name, method] = captured(file, /(?:Name|AsyncFunction)\("(\w+)"\)/g);
    const native = { [method]: jest.fn() };
    requireOptionalNativeModule.mockImplementation((asked) => (asked === name ? native : null));
    await createWidget().show(frames);
    expect(JSON.parse(native[method].mock.calls[0][0])).toEqual(frames);
  },
);

test('a build without the module carries on', async () => {
  requireOptionalNativeModule.mockReturnValue(null);
  await expect(createWidget().show(frames)).resolves.toBeUndefined();
});

test('Kotlin and Swift read the fields that a frame has', () => {
  const fields = Object.keys(frames[0]);
  expect(captured(`${KOTLIN}/StoredTimeline.kt`, /json\.get\w+\("(\w+)"\)/g)).toEqual(fields);
  expect(captured('targets/widget/WatchTimeline.swift', /^ {2}let (\w+): (?:Double|String)/gm)).toEqual(fields);
});

test('every Android resource that is used is declared', () => {
  const files = [
    'layout/watch_widget',
    'xml/watch_widget_info',
    'drawable/watch_widget_card',
    'values/strings',
    'values/colors',
  ];
  const xml = files.map((file) => read(`${ANDROID}/res/${file}.xml`)).join('');
  const uses = `${xml} ${read(`${KOTLIN}/WatchWidgetReceiver.kt`)} ${read('plugins/withWatchWidget.js')}`;
  const used = [...uses.matchAll(/(?:@|(?<!android\.)\bR\.)(\w+)[/.](watch_widget\w*)/g)];
  const isDeclared = ([, kind, name]) =>
    files.includes(`${kind}/${name}`) || xml.includes(`<${kind} name="${name}"`) || xml.includes(`@+${kind}/${name}"`);
  expect(used.length).toBeGreaterThan(15);
  expect(used.filter((use) => !isDeclared(use)).map(([text]) => text)).toEqual([]);
});

test('before the app has run, the widget uses the same words', () => {
  expect(read(`${ANDROID}/res/values/strings.xml`)).toContain(widgetEn.noVoyage);
  expect(read(`${ANDROID}/res/values-de/strings.xml`)).toContain(widgetDe.noVoyage);
  const { strings } = JSON.parse(read('targets/widget/Localizable.xcstrings'));
  expect(strings[widgetEn.noVoyage].localizations.de.stringUnit.value).toBe(widgetDe.noVoyage);
});
