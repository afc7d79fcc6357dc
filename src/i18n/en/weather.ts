export const weatherEn = {};
