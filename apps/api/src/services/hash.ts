import { createHash } from 'node:crypto';

/** SHA-256. Tokens and recovery codes are long and random, so they need no salt or stretching. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** Identifies the content of a create. A parsed request body has its keys in the schema's order. */
export function hashContent(ownerId: string, content: object): string {
  return hashText(JSON.stringify([ownerId, content]));
}
