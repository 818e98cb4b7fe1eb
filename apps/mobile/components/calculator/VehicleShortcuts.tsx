import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import type { Vehicle } from '@/lib/api/generated';
import { useVehicles } from '@/lib/queries/vehicles';
import { spacing } from '@/lib/theme/tokens';

/** One chip for each vehicle in the garage. Renders nothing while the garage is empty. */
export function VehicleShortcuts({ onSelect }: { onSelect: (vehicle: Vehicle) => void }) {
  const { vehicles = [] } = useVehicles();
  if (vehicles.length === 0) return null;

  return (
    <Section title="Start from a car">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {vehicles.map((vehicle) => (
          <Chip
            key={vehicle.id}
            label={vehicle.nickname}
            icon={vehicle.fuelType === 'electric' ? 'lightning-bolt' : 'car-side'}
            onPress={() => onSelect(vehicle)}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
