import { hasForbiddenCharacter, LIMITS } from '@pitsplit/shared';
import { z } from 'zod';

const optionalTextSchema = z.string().nullish();

export const addressSchema = z.object({
  name: optionalTextSchema,
  housenumber: optionalTextSchema,
  street: optionalTextSchema,
  district: optionalTextSchema,
  city: optionalTextSchema,
  postcode: optionalTextSchema,
  county: optionalTextSchema,
  state: optionalTextSchema,
  country: optionalTextSchema,
});

type Address = z.infer<typeof addressSchema>;

/** The parts that a label includes only to differ from another label, in order of preference. */
const QUALIFIERS = ['county', 'district', 'postcode'] as const;
type Qualifier = (typeof QUALIFIERS)[number];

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
export function composeLabel(address: Address, qualifiers: readonly Qualifier[] = []): string {
  const { name, housenumber, street, city, state, country } = address;
  const streetAddress = street && `${housenumber ?? ''} ${street}`;
  const getQualifier = (key: Qualifier) => (qualifiers.includes(key) ? address[key] : undefined);
  const parts = [
    name,
    streetAddress,
    getQualifier('district'),
    city,
    getQualifier('postcode'),
    getQualifier('county'),
    state,
    country,
  ]
    .map((part) => sanitizeText(part ?? ''))
    .filter((part) => part !== '');
  const label = [...new Set(parts)].join(', ');
  return Array.from(label).slice(0, LIMITS.locationLabelLength).join('').trimEnd();
}

/** Labels `address` with each qualifier that separates it from a colliding one of `allAddresses`. */
export function composeDistinctLabel(address: Address, allAddresses: readonly Address[]): string {
  const findCollisions = (qualifiers: Qualifier[]) =>
    allAddresses.filter(
      (other) => composeLabel(other, qualifiers) === composeLabel(address, qualifiers),
    );

  let qualifiers: Qualifier[] = [];
  for (const qualifier of QUALIFIERS) {
    const candidate = [...qualifiers, qualifier];
    if (findCollisions(candidate).length < findCollisions(qualifiers).length)
      qualifiers = candidate;
  }
  return composeLabel(address, qualifiers);
}
