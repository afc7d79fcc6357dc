export const anchorEn = {};
