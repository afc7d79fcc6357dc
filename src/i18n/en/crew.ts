export const crewEn = {};
