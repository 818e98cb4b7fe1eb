import { SunsetBanner } from '@/components/arcade/SunsetBanner';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { AvatarSprite } from '@/components/arcade/AvatarSprite';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { UserSummary } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';
import { getUserColor } from '@/lib/theme/userColor';

interface FriendJoinedScreenProps {
  friend: UserSummary;
  onAddAnother?: () => void;
}

export function FriendJoinedScreen({ friend, onAddAnother }: FriendJoinedScreenProps) {
  const { userId } = useAccount();
  useAnnouncement(`${friend.displayName} has joined`);

  return (
    <Screen
      title="Add a friend"
      footer={
        <>
          <Button label="Done" onPress={navigateBack} />
          {onAddAnother && (
            <Button variant="text" label="Add another friend" onPress={onAddAnother} />
          )}
        </>
      }
    >
      <EmptyState
        title="PLAYER 2 HAS JOINED"
        message="Tag them on a lap, and it splits on both phones."
        picture={
          <SunsetBanner>
            {[userId, friend.id].map((id) => (
              <VehicleSprite key={id} size={72} color={getUserColor(id)} />
            ))}
          </SunsetBanner>
        }
      >
        <ListGroup>
          <ListRow
            leading={<AvatarSprite userId={friend.id} />}
            title={friend.displayName}
            trailing={<Tag label="2P" tone="secondary" />}
          />
        </ListGroup>
      </EmptyState>
    </Screen>
  );
}
