import { z } from 'zod';

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Expected JSON');
    return z.NEVER;
  }
}

/** The text of the first WebSocket message. */
export const authenticateMessageSchema = z
  .string()
  .transform(parseJson)
  .pipe(z.object({ type: z.literal('authenticate'), token: z.string() }));
