import { LIMITS } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { Blink } from '@/components/arcade/Blink';
import { AvatarSprite } from '@/components/arcade/AvatarSprite';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { Card } from '@/components/ui/Card';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { PixelText } from '@/components/ui/PixelText';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useAccount } from '@/lib/session/AccountContext';
import { spacing } from '@/lib/theme/tokens';
import { getUserColor } from '@/lib/theme/userColor';

/** The new user's vehicle and helmet, with `name` as a high-score table would show it. */
export function NamePreview({ name }: { name: string }) {
  const { userId } = useAccount();
  const isShortWindow = useIsShortWindow();
  const shownName = Array.from(name.trim()).slice(0, LIMITS.displayNameLength).join('');

  return (
    <View aria-hidden>
      <Card glow flush>
        <SunsetScene
          height={isShortWindow ? 96 : 200}
          hasPalms={!isShortWindow}
          vehicle={<VehicleSprite size={isShortWindow ? 54 : 108} color={getUserColor(userId)} />}
        />
        <View style={styles.plate}>
          <AvatarSprite userId={userId} />
          <PixelText size={12} tone="highlight">
            1P
          </PixelText>
          <View style={styles.name}>
            {shownName ? (
              <PixelNumber size={20} tone="secondary" glow>
                {shownName}
              </PixelNumber>
            ) : (
              <Blink>
                <PixelText size={20} tone="secondary" glow>
                  ___
                </PixelText>
              </Blink>
            )}
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  name: { flex: 1 },
});
