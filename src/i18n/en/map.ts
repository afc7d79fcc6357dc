export const mapEn = {
  credit: '©\u00a0OpenStreetMap contributors',
  failed: 'The map cannot be shown. Everything else still works.',
  noCoast: 'The coastline could not be loaded',
  notAChart: 'Not a chart',
  showAll: 'Show all',
  tooClose: 'No coastline at this scale',
};
