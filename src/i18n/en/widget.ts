export const widgetEn = {
  app: 'Crew Watch',
  changeIn: 'Next change in',
  nextWatch: 'Next watch',
  noVoyage: 'No active voyage',
  onWatch: 'On watch',
  openApp: 'Open the app for the next watches',
  startsIn: 'Starts in',
};
