import { describe, expect, it } from 'vitest';
import { normalizeSearchText, parseDisplayName, parseName, parseStoredName } from './text';

describe('parseName', () => {
  it.each([
    'Zoë',
    '李明',
    'Ace 🏁',
    '👩‍👩‍👧',
    'श्रीकृष्ण चतुर्वेदी',
    'Jo ❤️',
    'علی‌رضا',
    '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}',
  ])('keeps "%s" as typed, trimmed', (name) => {
    expect(parseName(` ${name} `, 16)).toEqual({ ok: true, value: name });
  });

  it('measures length in visible characters', () => {
    expect(parseName('👩‍👩‍👧'.repeat(16), 16).ok).toBe(true);
  });

  it('caps the code points of one visible character', () => {
    expect(parseName(`a${'\u0301'.repeat(160)}`, 16).message).toContain('too long');
  });

  it.each([
    '\u200eAna\u200f',
    '\u200b Ana\u200b',
    '\u202aAna\u202c',
    '\u2068Ana\u2069',
    '\ufeffAna',
  ])('strips the invisible characters around %j', (name) => {
    expect(parseName(name, 16)).toEqual({ ok: true, value: 'Ana' });
  });

  it('names the limit and the length of a long name', () => {
    expect(parseName('a'.repeat(17), 16).message).toBe('Use at most 16 characters. This has 17.');
  });

  it.each([
    '',
    '   ',
    '\u200b',
    '\u3164',
    '\ufe0f',
    '\uffa0',
    '\u2062\u061c',
    '\u2800',
    '\u{e0041}',
    '\u0301',
  ])('rejects the blank name %j', (name) => {
    expect(parseName(name, 16).message).toBe('Enter a name.');
  });

  it.each(['a\u0000b', 'a\nb', 'a\ud800', 'a\u202eb'])('rejects the characters in %j', (name) => {
    expect(parseName(name, 16).message).toContain('control characters');
  });
});

describe('parseDisplayName', () => {
  it.each(['RETIRED PLAYER', 'retired  player', 'Retired\u200bPlayer', 'ＲＥＴＩＲＥＤ PLAYER'])(
    'rejects the reserved name %j',
    (name) => {
      expect(parseDisplayName(name).message).toContain('kept for deleted accounts');
    },
  );

  it('accepts a name that only resembles the reserved one', () => {
    expect(parseDisplayName('Retired').ok).toBe(true);
  });
});

describe('parseStoredName', () => {
  it.each(['\u2062', '\u200eAna', '👩‍👩‍👧'.repeat(16)])('keeps %j unchanged', (name) => {
    expect(parseStoredName(name, 16)).toEqual({ ok: true, value: name });
  });

  it.each([' ', 'a'.repeat(17), 'a\nb'])('rejects %j, which was never storable', (name) => {
    expect(parseStoredName(name, 16).ok).toBe(false);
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
