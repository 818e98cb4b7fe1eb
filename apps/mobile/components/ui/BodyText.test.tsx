import { render, screen } from '@testing-library/react-native';

import { BodyText } from './BodyText';

test('a text of one long word shrinks to one line', () => {
  render(<BodyText>Transfăgărășan</BodyText>);
  expect(screen.getByText('Transfăgărășan').props).toMatchObject({
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  });
});

test.each(['Transfăgărășan and back', `https://pay.example/${'w'.repeat(40)}`])(
  '%s wraps',
  (text) => {
    render(<BodyText>{text}</BodyText>);
    expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
  },
);
