import { formatDistance, listParticipantIds } from '@pitsplit/shared';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckeredFlag } from '@/components/arcade/CheckeredFlag';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { usePreferences } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { setTripCompleteVisible } from '@/lib/trips/tripCompleteStore';
import { playSuccessHaptic } from '@/lib/haptics';
import { spacing } from '@/lib/theme/tokens';
import { useElectricTheme } from '@/lib/theme/useElectricTheme';
import { formatTripCount } from '@/lib/trips/describeTrip';

const TITLE = 'LAP COMPLETE';
const DISPLAY_DURATION_MS = 2800;
const DEPARTURE_DELAY_MS = 900;
const DEPARTURE_DURATION_MS = 1700;
const DEPARTURE_HEIGHT_FRACTION = 0.15;

/** Shrinks toward the horizon. Under reduced motion it stays in the foreground. */
function DepartingVehicle() {
  const isMotionReduced = useReducedMotion();
  const travelDistance = useWindowDimensions().height * DEPARTURE_HEIGHT_FRACTION;
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateY: -progress.get() * travelDistance },
      { scale: 1 - progress.get() * 0.8 },
    ],
  }));
  useEffect(() => {
    if (isMotionReduced) return;
    const config = { duration: DEPARTURE_DURATION_MS, easing: Easing.inOut(Easing.quad) };
    progress.set(withDelay(DEPARTURE_DELAY_MS, withTiming(1, config)));
  }, [isMotionReduced, progress]);

  return (
    <Animated.View style={style}>
      <VehicleSprite size={144} />
    </Animated.View>
  );
}

function TripCompleteScene({ trip, onSkip }: { trip: Trip; onSkip: () => void }) {
  const isShortWindow = useIsShortWindow();
  const insets = useSafeAreaInsets();
  const { distanceUnit } = usePreferences();
  const { userId } = useAccount();
  const { ledger } = useLedger();
  // A trip that the user logged for others is counted by its group only.
  const totals = listParticipantIds(trip).includes(userId)
    ? ledger?.totals
    : ledger?.groups.find(({ id }) => id === trip.groupId);
  const tripCount = totals?.tripCount ?? 1;

  return (
    <SunsetScene
      isRolling
      horizon={0.58}
      sunScale={isShortWindow ? 0.7 : 1}
      vehicle={<DepartingVehicle />}
    >
      <View
        style={[
          styles.content,
          { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom },
        ]}
      >
        <CheckeredFlag isSweeping />
        <View style={styles.text}>
          <View accessible role="heading" aria-label={TITLE} style={styles.title}>
            {TITLE.split(' ').map((word) => (
              <PixelNumber
                key={word}
                size={isShortWindow ? 32 : 40}
                tone="highlight"
                glow
                align="center"
              >
                {word}
              </PixelNumber>
            ))}
          </View>
          <PixelNumber size={12} align="center">
            {`${formatTripCount(tripCount)} · ${formatDistance(trip.totalKm, distanceUnit)}`}
          </PixelNumber>
        </View>
        <Button label="Continue" onPress={onSkip} style={styles.button} />
      </View>
    </SunsetScene>
  );
}

interface TripCompleteOverlayProps {
  /** The trip that was just logged, or null while hidden. */
  trip: Trip | null;
  /** Called when the animation ends or the user skips it. */
  onClose: (trip: Trip) => void;
}

export function TripCompleteOverlay({ trip, onClose }: TripCompleteOverlayProps) {
  useElectricTheme(trip?.vehicleSnapshot.fuelType === 'electric');
  useAnnouncement(trip ? TITLE : undefined);

  function closeOverlay() {
    if (trip) onClose(trip);
  }

  const closeOnTimeout = useEffectEvent(closeOverlay);
  useEffect(() => {
    if (!trip) return;
    playSuccessHaptic();
    setTripCompleteVisible(true);
    const timer = setTimeout(() => closeOnTimeout(), DISPLAY_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setTripCompleteVisible(false);
    };
  }, [trip]);

  return (
    <Overlay visible={trip !== null} label={TITLE} placement="fullscreen" onClose={closeOverlay}>
      {trip && <TripCompleteScene trip={trip} onSkip={closeOverlay} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  text: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  title: { gap: spacing.xs },
  button: { margin: spacing.lg },
});
