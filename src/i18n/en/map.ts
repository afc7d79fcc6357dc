export const mapEn = {
  crash: {
    back: 'Back to the app',
    text: 'Nothing you saved is lost. Alerts, the logbook and the anchor watch keep running.',
    title: 'This screen stopped working',
  },
  credit: '©\u00a0OpenStreetMap contributors',
  failed: 'The map cannot be shown. Everything else still works.',
  noCoast: 'The coastline could not be loaded',
  notAChart: 'Not a chart',
  showAll: 'Show all',
  tooClose: 'No coastline at this scale',
};
