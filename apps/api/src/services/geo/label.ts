import { hasForbiddenCharacter, LIMITS } from '@pitsplit/shared';
import { z } from 'zod';

const optionalTextSchema = z.string().nullish();

export const addressSchema = z.object({
  name: optionalTextSchema,
  housenumber: optionalTextSchema,
  street: optionalTextSchema,
  city: optionalTextSchema,
  state: optionalTextSchema,
  country: optionalTextSchema,
});

function sanitizeText(text: string): string {
  const characters = Array.from(text, (character) =>
    hasForbiddenCharacter(character) ? ' ' : character,
  );
  return characters.join('').replace(/\s+/g, ' ').trim();
}

/**
 * Joins the distinct parts of an address, most specific first. The result is always valid as a
 * trip's `originLabel` or `destLabel`, and is empty when the address has no parts.
 */
export function composeLabel(address: z.infer<typeof addressSchema>): string {
  const { name, housenumber, street, city, state, country } = address;
  const streetAddress = street && `${housenumber ?? ''} ${street}`;
  const parts = [name, streetAddress, city, state, country]
    .map((part) => sanitizeText(part ?? ''))
    .filter((part) => part !== '');
  const label = [...new Set(parts)].join(', ');
  return Array.from(label).slice(0, LIMITS.locationLabelLength).join('').trimEnd();
}
