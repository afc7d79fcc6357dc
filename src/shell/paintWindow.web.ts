import { language } from '../i18n/translate';
import type { Theme } from '../theme/theme';

const sheet = document.head.appendChild(document.createElement('style'));
const REDDEN = 'filter: brightness(0.4) sepia(1) saturate(50) hue-rotate(-30deg);';

/** Colours what the browser draws itself: the page behind the app, scroll bars, focus rings and the date picker. */
export function paintWindow({ name, colors }: Theme): void {
  document.documentElement.lang = language();
  sheet.textContent = `
    html { background: ${colors.page}; color-scheme: ${name === 'light' ? 'light' : 'dark'}; }
    * { scrollbar-color: ${colors.outline} transparent; }
    :focus-visible { outline: 2px solid ${colors.accent}; outline-offset: -2px; }
    ::selection { background: ${colors.accent}; color: ${colors.onAccent}; }
    ::-webkit-calendar-picker-indicator { ${name === 'red' ? REDDEN : ''} }
  `;
}
