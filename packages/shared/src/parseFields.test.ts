import { describe, expect, it } from 'vitest';
import { listEfficiencyChoices, parseDistanceKm, parseEfficiency } from './parseFields';

describe('parseDistanceKm', () => {
  it.each([
    ['48,28', 48.28],
    ['48.280', 48.28],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1 200,5', 1200.5],
    ['1\u202f200', 1200],
    ['1’200.5', 1200.5],
    ['0.125', 0.125],
    ['1.2340', 1.234],
    ['50 KM', 50],
    ['30 mi', 48.28032],
    ['30 miles', 48.28032],
    ['12 kilometres', 12],
    ['১২.৫', 12.5],
    ['๑๒,๕', 12.5],
    ['۱۲٫۵', 12.5],
    ['𝟏𝟐.𝟓', 12.5],
    ['\u200f12.5\u200b', 12.5],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDistanceKm(text, 'km')).toEqual({ ok: true, value });
  });

  it.each([
    ['1,200', 'Type 1200 or 1.2.'],
    ['1.200', 'Type 1200 or 1.2.'],
    ['1.234', 'Type 1234 or 1.2340.'],
    ['1e3', 'no letters'],
    ['5²', 'no letters'],
    ['1.2.3', 'only one decimal'],
    ['-4', 'negative'],
    ['4 5', 'space'],
    ['.', 'one digit'],
    ['5000.1', '0.1 to 5,000 km'],
    ['9'.repeat(400), '0.1 to 5,000 km'],
  ])('rejects "%s"', (text, message) => {
    expect(parseDistanceKm(text, 'km').message).toContain(message);
  });

  it('offers both readings of an ambiguous distance, in the typed unit', () => {
    expect(parseDistanceKm('1,200 mi', 'km').choices.map(({ text }) => text)).toEqual([
      '1200 mi',
      '1.2 mi',
    ]);
  });

  it('converts miles to km', () => {
    expect(parseDistanceKm('30', 'mi')).toEqual({ ok: true, value: 48.28032 });
  });

  it('applies the range after converting from miles', () => {
    expect(parseDistanceKm('3107', 'mi').message).toContain('3,106 mi');
  });
});

describe('parseEfficiency', () => {
  it.each([
    ['30 mpg', 'MPG', 30],
    ['45 mpg', 'MPG_UK', 45],
    ['6,5 l/100 km', 'L/100km', 6.5],
    ['18 kmpl', 'km/L', 18],
    ['3.9 mi/kWh', 'mi/kWh', 3.9],
    ['165 Wh/km', 'kWh/100km', 16.5],
    ['250 Wh/mi', 'mi/kWh', 4],
    ['5 km/kWh', 'kWh/100km', 20],
  ])('reads "%s" in %s as %d', (text, unit, value) => {
    expect(parseEfficiency(text, unit)).toEqual({ ok: true, value });
  });

  it("does not read another unit as the field's", () => {
    expect(parseEfficiency('45 mpg', 'L/100km').message).toContain('This field is in L/100km');
  });

  it('offers to read 165 as Wh/km', () => {
    expect(parseEfficiency('165', 'kWh/100km').choices[0]).toEqual({
      label: '165\u00a0Wh/km is 16.5\u00a0kWh/100km',
      text: '16.5',
    });
  });

  it('names the range of the chosen unit', () => {
    expect(parseEfficiency('25', 'mi/kWh').message).toBe('Enter 0.5 to 20 mi/kWh.');
  });
});

describe('listEfficiencyChoices', () => {
  it.each([
    [165, 'kWh/100km', ['16.5', '10.25']],
    [250, 'mi/kWh', ['2.49', '4']],
    [6.25, 'kWh/100km', ['16']],
    [165, 'L/100km', []],
    [0, 'kWh/100km', []],
  ])('converts %d to the typical efficiencies in %s', (figure, unit, expected) => {
    expect(listEfficiencyChoices(figure, unit).map(({ text }) => text)).toEqual(expected);
  });
});
