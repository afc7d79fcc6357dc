/** MapLibre is larger than the rest of the app, so a browser fetches it only for a map. */
export const loadLiveMap = () => import('./LiveMap');
