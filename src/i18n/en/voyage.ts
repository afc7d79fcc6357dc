export const voyageEn = {};
