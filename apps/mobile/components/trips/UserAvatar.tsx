import { AvatarSprite } from '@/components/arcade/AvatarSprite';
import type { UserKind } from '@/lib/api/generated';

interface UserAvatarProps {
  userId: string;
  kind: UserKind;
  size?: number;
}

export function UserAvatar({ kind, ...spriteProps }: UserAvatarProps) {
  return (
    <AvatarSprite {...spriteProps} isGuest={kind === 'guest'} isDeleted={kind === 'deleted'} />
  );
}
