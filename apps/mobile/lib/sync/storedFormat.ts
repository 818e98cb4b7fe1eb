import { z } from 'zod';

export interface StoredFormat<Value> {
  /** The schema of the current version. */
  schema: z.ZodType<Value>;
  /** The migration at index `n` converts version `n + 1` to version `n + 2`. */
  migrations: ((stored: object) => object)[];
}

const envelopeSchema = z.looseObject({ version: z.int().min(1) });

function getCurrentVersion({ migrations }: StoredFormat<unknown>): number {
  return migrations.length + 1;
}

export function serializeStoredValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: getCurrentVersion(format), ...value });
}

/** Null when `json` is damaged, or is in a format that only a newer release can read. */
export function parseStoredValue<Value>(format: StoredFormat<Value>, json: string): Value | null {
  try {
    const { version, ...stored } = envelopeSchema.parse(JSON.parse(json));
    if (version > getCurrentVersion(format)) return null;
    const migrations = format.migrations.slice(version - 1);
    return format.schema.parse(
      migrations.reduce<object>((value, migrate) => migrate(value), stored),
    );
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return null;
    throw error;
  }
}
