import { render, screen } from '@testing-library/react-native';
import { Dimensions, PixelRatio, Platform } from 'react-native';

import { fonts } from '@/lib/theme/tokens';

import { PixelNumber } from './PixelNumber';
import { PixelText } from './PixelText';

afterEach(() => jest.restoreAllMocks());

test('the glow radius is in points on iOS and in pixels on Android', () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  render(
    <PixelText glow size={20}>
      $6.00
    </PixelText>,
  );
  expect(screen.getByText('$6.00')).toHaveStyle({
    textShadowRadius: Platform.select({ ios: 12, android: 36 }),
  });
});

test('stops scaling where its longest word would break on a 320-point screen', () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  render(<PixelText size={12}>Remove Maximilianovich</PixelText>);
  expect(screen.getByText('Remove Maximilianovich').props.maxFontSizeMultiplier).toBe(16 / 12);
});

describe.each([
  ['PixelText', PixelText],
  ['PixelNumber', PixelNumber],
])('%s', (_name, Component) => {
  test.each(['Nguyễn', 'Ali 李', 'Remove علي?', 'Ștefan'])(
    'renders all of %s in the body font',
    (text) => {
      render(<Component>{text}</Component>);
      expect(screen.getByText(text)).toHaveStyle({ fontFamily: fonts.bodyBold });
    },
  );

  test.each(['Zoë', 'Łukasz', 'Олег', 'Jo 🚗', '₹450.00'])(
    'renders %s in the pixel font',
    (text) => {
      render(<Component>{text}</Component>);
      expect(screen.getByText(text)).toHaveStyle({ fontFamily: fonts.pixel });
    },
  );
});

test('an interpolated name selects the font of the whole text', () => {
  render(<PixelText>Remove {'Nguyễn'}?</PixelText>);
  expect(screen.getByText('Remove Nguyễn?')).toHaveStyle({ fontFamily: fonts.bodyBold });
});
