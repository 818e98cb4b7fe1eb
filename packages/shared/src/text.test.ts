import { describe, expect, it } from 'vitest';
import { normalizeSearchText, parseName } from './text';

describe('parseName', () => {
  it.each(['Zoë', '李明', 'Ace 🏁', '👩‍👩‍👧'])('keeps "%s" as typed, trimmed', (name) => {
    expect(parseName(` ${name} `, 16)).toEqual({ ok: true, value: name });
  });

  it('measures length in code points', () => {
    expect(parseName('🏁'.repeat(16), 16).ok).toBe(true);
  });

  it('names the limit and the length of a long name', () => {
    expect(parseName('a'.repeat(17), 16).message).toBe('Use at most 16 characters. This has 17.');
  });

  it.each(['', '   ', '\u200b', '\u3164', '\ufe0f', '\uffa0'])(
    'rejects the blank name %j',
    (name) => {
      expect(parseName(name, 16).message).toBe('Enter a name.');
    },
  );

  it.each(['a\u0000b', 'a\nb', 'a\ud800', 'a\u202eb'])('rejects the characters in %j', (name) => {
    expect(parseName(name, 16).message).toContain('control characters');
  });
});

describe('normalizeSearchText', () => {
  it.each([
    ['ZURICH', 'Zürich'],
    ['St. John’s', "St. John's"],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['DIYARBAKIR', 'Diyarbakır'],
  ])('makes the query "%s" equal the label "%s"', (query, label) => {
    expect(normalizeSearchText(query)).toBe(normalizeSearchText(label));
  });
});
