import * as v from 'valibot';
import type { Storage } from './Storage';

const FORMAT_VERSION = 1;
const envelopeSchema = v.object({ version: v.number() });

export type ReadFailure = 'unreadable' | 'damaged' | 'newerVersion';

type ReadResult<Value> = { status: 'ok'; value: Value } | { status: 'missing' } | { status: ReadFailure };

/** Reads a JSON object with a `version` field. Never rejects. */
export async function readVersionedValue<Value>(
  storage: Storage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<ReadResult<Value>> {
  let text: string | null;
  try {
    text = await storage.get(key);
  } catch {
    return { status: 'unreadable' };
  }
  if (text === null) return { status: 'missing' };

  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success || !v.is(envelopeSchema, json.output)) return { status: 'damaged' };
  if (json.output.version > FORMAT_VERSION) return { status: 'newerVersion' };
  const result = v.safeParse(schema, json.output);
  return result.success ? { status: 'ok', value: result.output } : { status: 'damaged' };
}

export function writeVersionedValue(storage: Storage, key: string, value: object): Promise<void> {
  return storage.set(key, JSON.stringify({ version: FORMAT_VERSION, ...value }));
}
