export const widgetEn = {};
