import { LIMITS, parseOptionalText } from '@pitsplit/shared';
import { z } from 'zod';
import { createParsedField } from '@/lib/forms/createParsedField';

/** Stored text has no line breaks, and details pasted from a bank's app often have several lines. */
function joinLines(text: string): string {
  return text.trim().replace(/\s*[\r\n]\s*/g, ', ');
}

export const paymentDetailsSchema = z.object({
  paymentDetails: createParsedField((text) =>
    parseOptionalText(joinLines(text), LIMITS.paymentDetailsLength),
  ),
});
