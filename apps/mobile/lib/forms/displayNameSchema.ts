import { parseDisplayName } from '@pitsplit/shared';
import { z } from 'zod';
import { createParsedField } from './createParsedField';

/** The form that names a user or a guest. */
export const displayNameSchema = z.object({
  displayName: createParsedField(parseDisplayName),
});
