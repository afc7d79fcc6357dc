export const watchEn = {};
