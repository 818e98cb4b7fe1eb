import { useWindowDimensions } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';

/** The header's width that its three buttons and their gaps take, in points. */
const BUTTONS_WIDTH = 196;
/** A pixel glyph is as wide as its font size. */
const MIN_PIXEL_SIZE = 11;

/** A name that would shrink below `MIN_PIXEL_SIZE` is set in the text face, on two lines. */
export function GroupTitle({ name }: { name: string }) {
  const { width } = useWindowDimensions();
  if (name.length * MIN_PIXEL_SIZE <= width - BUTTONS_WIDTH) {
    return (
      <PixelNumber role="heading" size={16}>
        {name}
      </PixelNumber>
    );
  }
  return (
    <BodyText role="heading" bold numberOfLines={2} maxFontSizeMultiplier={1.2}>
      {name}
    </BodyText>
  );
}
