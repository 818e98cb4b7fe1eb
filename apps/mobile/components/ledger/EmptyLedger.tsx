import { StyleSheet, View } from 'react-native';
import { SunsetBanner } from '@/components/arcade/SunsetBanner';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { InviteCodePanel } from '@/components/friends/InviteCodePanel';
import { EmptyState } from '@/components/ui/EmptyState';
import { PixelText } from '@/components/ui/PixelText';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';

function LabelledVehicle({ label, ghost }: { label: string; ghost?: boolean }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <View aria-hidden style={styles.vehicle}>
      <PixelText size={10} allowFontScaling={false}>
        {label}
      </PixelText>
      <VehicleSprite size={isNarrow ? 72 : 90} ghost={ghost} />
    </View>
  );
}

export function EmptyLedger() {
  return (
    <EmptyState
      title="No player 2 yet"
      message="Swap codes with a friend, then every lap you share splits itself."
      picture={
        <SunsetBanner>
          <LabelledVehicle label="1P" />
          <LabelledVehicle label="2P" ghost />
        </SunsetBanner>
      }
    >
      <InviteCodePanel />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ vehicle: { alignItems: 'center' } });
