import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AvatarSprite } from '@/components/arcade/AvatarSprite';
import { PixelScene, type SceneName } from '@/components/arcade/PixelScene';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useHasRoomForScene } from '@/components/ui/useHasRoomForScene';
import type { UserSummary } from '@/lib/api/generated';
import { spacing } from '@/lib/theme/tokens';

interface InviteCardProps {
  scene: SceneName;
  inviter: UserSummary;
  /** A sentence that names the inviter. */
  invitation: string;
  /** The headline. */
  children: ReactNode;
}

export function InviteCard({ scene, inviter, invitation, children }: InviteCardProps) {
  const hasScene = useHasRoomForScene();
  useAnnouncement(invitation);
  return (
    <Card glow flush testID="invite-card">
      {hasScene && <PixelScene name={scene} />}
      <View style={styles.content}>
        <View style={styles.inviter}>
          <AvatarSprite userId={inviter.id} />
          <BodyText bold style={styles.invitation}>
            {invitation}
          </BodyText>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  inviter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  invitation: { flexShrink: 1 },
});
