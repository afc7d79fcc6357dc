import type { widgetEn } from '../en/widget';

export const widgetDe: typeof widgetEn = {};
