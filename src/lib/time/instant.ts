import { z } from 'zod';

/** Milliseconds since 1970 UTC, up to the year 2200. */
export const instantSchema = z.int().min(0).max(Date.UTC(2200, 0));
