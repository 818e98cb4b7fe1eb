import { CURRENCIES, type CurrencyCode, type DistanceUnit } from '@pitsplit/shared';
import { useState } from 'react';
import { CurrencySheet } from './CurrencySheet';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { describeRequestError } from '@/lib/api/errorMessages';
import type { UpdateProfileData } from '@/lib/api/generated';
import { usePreferences, useProfile, useUpdateProfile } from '@/lib/queries/profile';
import { setScanLinesEnabled, useScanLinesEnabled } from '@/lib/theme/scanLines';

const DISTANCE_UNIT_NAMES: Record<DistanceUnit, string> = { km: 'Kilometres', mi: 'Miles' };

function formatCurrencyLabel(currency: CurrencyCode): string {
  const { symbol } = CURRENCIES[currency];
  return symbol === currency ? currency : `${currency} (${symbol})`;
}

export function PreferencesSection() {
  const isProfileLoaded = useProfile().data !== undefined;
  const preferences = usePreferences();
  const updateProfile = useUpdateProfile();
  const areScanLinesEnabled = useScanLinesEnabled();
  const [openSheet, setOpenSheet] = useState<'distanceUnit' | 'currency' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  // The rows show a change while it is being sent, and revert if it fails.
  const pendingChange = updateProfile.isPending ? updateProfile.variables : {};
  const { distanceUnit, currency } = { ...preferences, ...pendingChange };

  function saveChange(change: UpdateProfileData['body']) {
    closeSheet();
    updateProfile.mutate(change, {
      onError: (error) => showToast({ kind: 'error', message: describeRequestError(error) }),
    });
  }

  return (
    <Section title="Options">
      <ListGroup>
        <ValueRow
          icon="map-marker-distance"
          label="Distance"
          value={isProfileLoaded ? DISTANCE_UNIT_NAMES[distanceUnit] : undefined}
          disabled={!isProfileLoaded}
          onPress={() => setOpenSheet('distanceUnit')}
        />
        <ValueRow
          icon="cash-multiple"
          label="Currency"
          subtitle="For new laps"
          value={isProfileLoaded ? formatCurrencyLabel(currency) : undefined}
          disabled={!isProfileLoaded}
          onPress={() => setOpenSheet('currency')}
        />
        <ToggleRow
          icon="television-classic"
          label="Scan lines"
          subtitle="Off is easier to read"
          value={areScanLinesEnabled}
          onValueChange={setScanLinesEnabled}
        />
      </ListGroup>
      <Sheet visible={openSheet === 'distanceUnit'} title="Distance unit" onClose={closeSheet}>
        <ListGroup>
          {(['km', 'mi'] as const).map((unit) => (
            <ListRow
              key={unit}
              role="radio"
              title={DISTANCE_UNIT_NAMES[unit]}
              checked={unit === distanceUnit}
              trailing={unit === distanceUnit && <Icon name="check" />}
              onPress={() => saveChange({ distanceUnit: unit })}
            />
          ))}
        </ListGroup>
      </Sheet>
      <CurrencySheet
        visible={openSheet === 'currency'}
        value={currency}
        onSelect={(selectedCurrency) => saveChange({ currency: selectedCurrency })}
        onClose={closeSheet}
      />
    </Section>
  );
}
