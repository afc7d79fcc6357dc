/** A phone's bundle holds the code already. It runs for the first time here. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const loadLiveMap = async () => require('./LiveMap') as typeof import('./LiveMap');
