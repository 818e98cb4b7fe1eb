import type { ParseResult } from '@pitsplit/shared';
import { z } from 'zod';

/** The schema of a text field that `parseText` reads. A rejection becomes the field's error. */
export function createParsedField<Value>(parseText: (text: string) => ParseResult<Value>) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  });
}
