export const transferEn = {};
