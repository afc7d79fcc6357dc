import { I18n } from 'i18n-js';

import { catalogue, type Language, type TextKey } from './catalogue';

const i18n = new I18n(catalogue);

// One pass, so that a name which looks like a placeholder stays as it was typed.
i18n.interpolate = (_, text, values) => text.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

/** Takes the first of the user's languages that the app speaks. */
export function chooseLanguage(preferred: readonly string[]): void {
  i18n.locale = preferred.find((code) => code in catalogue) ?? 'en';
}

export const language = () => i18n.locale as Language;

export function t(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
