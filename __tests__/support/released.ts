import { readFileSync } from 'node:fs';

/** What release 0.1.0 stored, a key and its text on each line. It is never written anew. */
export const RELEASED = readFileSync(`${__dirname}/version1.storage.tsv`, 'utf8')
  .trimEnd()
  .split('\n')
  .map((line) => line.split('\t'));
export const STORED_AT = Date.parse('2027-06-03T01:02:20Z');
