import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AvatarSprite } from '@/components/arcade/AvatarSprite';
import { DisplayNameSheet } from '@/components/nameEntry/DisplayNameSheet';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { describeRequestError } from '@/lib/api/errorMessages';
import type { Profile } from '@/lib/api/generated';
import { toLocalTime } from '@/lib/dates';
import { useUpdateProfile } from '@/lib/queries/profile';
import { spacing } from '@/lib/theme/tokens';

export function ProfileCard({ profile }: { profile: Profile }) {
  const updateProfile = useUpdateProfile();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = profile.displayName ?? '';

  return (
    <Card glow style={styles.card}>
      <AvatarSprite userId={profile.id} size={48} />
      <View style={styles.text}>
        <PixelNumber size={20} glow>
          {name}
        </PixelNumber>
        <BodyText size={13} tone="muted">
          Playing since {toLocalTime(profile.createdAt).format('MMM\u00a0YYYY')}
        </BodyText>
      </View>
      <IconButton icon="pencil" label="Change name" onPress={() => setIsRenaming(true)} />
      <DisplayNameSheet
        visible={isRenaming}
        title="Change name"
        fieldLabel="Player name"
        submitLabel="Save name"
        initialName={name}
        saveName={(displayName) => updateProfile.mutateAsync({ displayName })}
        describeError={describeRequestError}
        onClose={() => setIsRenaming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
