import { z } from 'zod';

/** How one kind of record is stored: as `{"v": version, "data": …}`. */
export type RecordFormat<Value> = {
  version: number;
  schema: z.ZodType<Value>;
  /** Picks the sound parts out of data that failed the schema, such as the good entries of a day. */
  salvage?: (data: unknown) => Value | undefined;
};

/** `damaged` is stored but invalid, and may have a salvaged value. `unreadable` may work next time. */
export type Reading<Value> =
  | { state: 'found'; value: Value }
  | { state: 'missing' | 'unreadable'; value?: undefined }
  | { state: 'damaged'; value?: Value };

const envelopeSchema = z.object({ v: z.int(), data: z.unknown() });

export function encodeRecord<Value>(format: RecordFormat<Value>, data: Value): string {
  return JSON.stringify({ v: format.version, data });
}

export function decodeRecord<Value>(format: RecordFormat<Value>, text: string | null): Reading<Value> {
  if (text === null) return { state: 'missing' };
  try {
    const { v, data } = envelopeSchema.parse(JSON.parse(text));
    if (v !== format.version) return { state: 'damaged' };
    const parsed = format.schema.safeParse(data);
    return parsed.success
      ? { state: 'found', value: parsed.data }
      : { state: 'damaged', value: format.salvage?.(data) };
  } catch {
    return { state: 'damaged' };
  }
}
