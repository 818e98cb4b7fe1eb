import { useTheme } from '@/lib/theme/useTheme';
import { getUserColor, getUserStripeColor } from '@/lib/theme/userColor';

import { Sprite } from './Sprite';

interface AvatarSpriteProps {
  userId: string;
  size?: number;
  isGuest?: boolean;
  isDeleted?: boolean;
}

/** A user's avatar: their own colour, a neutral colour for a guest, a ghost once deleted. */
export function AvatarSprite({
  userId,
  size = 36,
  isGuest = false,
  isDeleted = false,
}: AvatarSpriteProps) {
  const { colors } = useTheme();
  return (
    <Sprite
      name="helmet"
      size={size}
      color={isGuest ? colors.textMuted : getUserColor(userId)}
      stripeColor={getUserStripeColor(userId)}
      ghost={isDeleted}
    />
  );
}
