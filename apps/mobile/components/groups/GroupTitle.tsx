import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';

/** Beside three header buttons, a longer name would shrink below a readable pixel size. */
const MAX_PIXEL_NAME_LENGTH = 12;

export function GroupTitle({ name }: { name: string }) {
  if (name.length <= MAX_PIXEL_NAME_LENGTH) {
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
