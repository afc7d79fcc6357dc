export const logbookEn = {};
