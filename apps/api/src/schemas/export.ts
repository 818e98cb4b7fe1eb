import { z } from 'zod';
import { idSchema } from './common';

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const exportQuerySchema = z
  .object({
    userId: idSchema.optional().describe('Limits the file to the ledger with this user'),
    groupId: idSchema.optional().describe('Exports this group, with columns for each member'),
    decimalMark: z
      .enum(['.', ','])
      .default('.')
      .describe('With a comma, fields are separated by semicolons'),
    timeZone: z
      .string()
      .max(64)
      .default('UTC')
      .transform((timeZone) => (isKnownTimeZone(timeZone) ? timeZone : 'UTC'))
      .describe('The IANA zone of the dates of payments. An unknown zone counts as UTC'),
  })
  .refine(({ userId, groupId }) => !(userId && groupId), 'userId and groupId exclude each other');

/** Fastify sends a stream as it is, so this schema only documents the reply. */
export const csvStreamSchema = z
  .unknown()
  .meta({ type: 'string', description: 'UTF-8 with a byte order mark' });

export type ExportQuery = z.output<typeof exportQuerySchema>;
