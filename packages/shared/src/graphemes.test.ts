import { expect, it } from 'vitest';
import { splitGraphemes } from './graphemes';

const segmenter = new Intl.Segmenter();

it.each([
  'Zoë Nguyễn'.normalize('NFD'),
  '李明',
  '김민준'.normalize('NFD'),
  'श्रीकृष्ण चतुर्वेदी',
  'লক্ষ্মী',
  'ലക്ഷ്മി',
  'கிருஷ்ணன்',
  'น้ำฝน',
  'عَلِيّ',
  'שָׂרָה',
  '👩🏽‍❤️‍💋‍👨🏻👨‍👩‍👧‍👦👍🏿',
  '🇩🇪🇨🇭🇱',
  '1️⃣🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}',
  '\u200eAna\u200b\n',
  '',
])('splits %j as Intl.Segmenter does', (text) => {
  expect(splitGraphemes(text)).toEqual([...segmenter.segment(text)].map(({ segment }) => segment));
});
