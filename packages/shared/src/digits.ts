const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes the digits of each script as a run of ten that starts at zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Rewrites the digits and separators of any script in ASCII, and removes direction marks. */
export function toAsciiDigits(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[^ -~]/gu, (character) =>
      DECIMAL_DIGIT.test(character) ? String(getDigitValue(character)) : character,
    )
    .replace(/\u066b/g, '.')
    .replace(/[\u060c\u066c]/g, ',');
}
