import { View } from 'react-native';

import { PixelText } from '@/components/ui/PixelText';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';

/** One tile per character. Screen readers spell the code out. */
export function InviteCodeTiles({ code }: { code: string }) {
  const styles = useStyles();
  const characters = [...code];
  return (
    <View
      accessible
      role="img"
      aria-label={`Invite code ${characters.join(' ')}`}
      style={styles.row}
      testID="invite-code"
    >
      {characters.map((character, index) => (
        <View key={index} style={styles.tile}>
          <PixelText size={24} tone="secondary" glow style={styles.character}>
            {character}
          </PixelText>
          <View style={styles.underline} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.sm },
  tile: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS - 2,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // A glyph leaves the last column of its 8 by 8 cell empty.
  character: { transform: [{ translateX: 1.5 }] },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.secondary,
  },
}));
