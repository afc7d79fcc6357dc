export const ALL_VOYAGES = 'voyage/';

/** Everything that belongs to a voyage is stored under this prefix, and is deleted with it. */
export const voyagePrefix = (id: string) => `${ALL_VOYAGES}${id}/`;
