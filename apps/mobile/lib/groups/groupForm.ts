import { CURRENCY_CODES, FUEL_SOURCES, LIMITS, parseName } from '@pitsplit/shared';
import { z } from 'zod';
import { createParsedField } from '@/lib/forms/createParsedField';

export const groupFormSchema = z.object({
  name: createParsedField((text) => parseName(text, LIMITS.groupNameLength)),
  currency: z.enum(CURRENCY_CODES),
  fuelSource: z.enum(FUEL_SOURCES),
});

export type GroupFormValues = z.output<typeof groupFormSchema>;
