import { z } from 'zod';

import { checkRecord, type RecordFault } from '../schedule/checkRecord';
import type { VoyageRecord } from '../schedule/plan';
import { cargoOf, FORMAT_NAME, FORMAT_VERSION, MAX_FILE_BYTES, voyageFileSchema, type Cargo } from './format';

export type FileFault =
  | { code: 'unreadable' | 'tooLarge' | 'empty' | 'notAVoyage' | 'notUtf8' | 'broken' | 'newerVersion' }
  /** `field` is a path such as `crew[2].name`. */
  | { code: 'badField'; field: string }
  | RecordFault;

export type FileReading = ({ ok: true } & Cargo) | { ok: false; fault: FileFault };

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.unknown().optional() });

function parseJson(text: string): unknown {
  try {
    // trim() also takes off a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

/** A voyage under way has a start and a schedule, and a finished one has an end. */
function statusFault({ voyage, plan }: VoyageRecord): FileFault | null {
  if (voyage.status === 'draft') return null;
  if (voyage.startedAt === null) return { code: 'badField', field: 'voyage.startedAt' };
  if (voyage.status === 'finished' && voyage.endedAt === null) return { code: 'badField', field: 'voyage.endedAt' };
  return plan.generated ? null : { code: 'badField', field: 'schedule.generated' };
}

/** Every id in a history entry is a person's, whatever the kind of change calls it. */
function historyFault({ crew, plan }: VoyageRecord): FileFault | null {
  const known = new Set(crew.map(({ id }) => id));
  const idsIn = (change: unknown) => JSON.stringify(change).match(/[\da-f]{8}-[\da-f-]{27}/gi) ?? [];
  const stray = plan.history.find(({ change }) => idsIn(change).some((id) => !known.has(id)));
  return stray ? { code: 'unknownMember', at: stray.at } : null;
}

const refused = (fault: FileFault): FileReading => ({ ok: false, fault });

/** Checks a file's shape, then its meaning. It never throws. */
export function readVoyageFile(text: string): FileReading {
  if (text.length > MAX_FILE_BYTES) return refused({ code: 'tooLarge' });
  if (!text.trim()) return refused({ code: 'empty' });
  // UTF-16 that was read as UTF-8 has a null after every letter.
  const looksLikeOurs = text.slice(0, 400).replace(/\0/g, '').includes(FORMAT_NAME);
  const data = parseJson(text);
  const header = headerSchema.safeParse(data);
  if (!header.success && !looksLikeOurs) return refused({ code: 'notAVoyage' });
  if (/[\0\ufffd]/.test(text)) return refused({ code: 'notUtf8' });
  if (!header.success) return refused({ code: 'broken' });

  const { version } = header.data;
  if (typeof version === 'number' && version > FORMAT_VERSION) return refused({ code: 'newerVersion' });
  const file = voyageFileSchema.safeParse(data);
  if (!file.success) return refused({ code: 'badField', field: z.core.toDotPath(file.error.issues[0]?.path ?? []) });

  const cargo = cargoOf(file.data);
  const fault = statusFault(cargo.record) ?? checkRecord(cargo.record) ?? historyFault(cargo.record);
  return fault ? refused(fault) : { ok: true, ...cargo };
}
