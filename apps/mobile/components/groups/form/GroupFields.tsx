import { LIMITS } from '@pitsplit/shared';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { CurrencySheet } from '@/components/profile/CurrencySheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RadioMark } from '@/components/ui/RadioMark';
import { ValueRow } from '@/components/ui/ValueRow';
import type { GroupFormValues } from '@/lib/groups/groupForm';
import { GROUP_KINDS } from '@/lib/groups/groupKinds';
import { playSelectionHaptic } from '@/lib/haptics';
import { GroupThumbnail } from '../GroupThumbnail';

const FUEL_SOURCE_OPTIONS = ['receipts', 'distance'] as const;

interface GroupFieldProps {
  control: Control<GroupFormValues>;
}

export function GroupNameField({ control }: GroupFieldProps) {
  return (
    <FormTextField
      control={control}
      name="name"
      label="Group name"
      placeholder="Alps holiday…"
      hint={`Up to ${LIMITS.groupNameLength} characters.`}
      autoCapitalize="sentences"
      returnKeyType="done"
    />
  );
}

/** The settings that are fixed from a group's first entry. */
export function GroupSettingsFields({ control }: GroupFieldProps) {
  const { field: fuelSource } = useController({ control, name: 'fuelSource' });
  const { field: currency } = useController({ control, name: 'currency' });
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  return (
    <>
      <View role="radiogroup" aria-label="Kind of group">
        <ListGroup>
          {FUEL_SOURCE_OPTIONS.map((option) => {
            const { label, description } = GROUP_KINDS[option];
            const isSelected = option === fuelSource.value;
            return (
              <ListRow
                key={option}
                role="radio"
                checked={isSelected}
                accessibilityLabel={label}
                leading={<GroupThumbnail fuelSource={option} />}
                title={label}
                titleTone={isSelected ? 'primary' : 'text'}
                subtitle={description}
                trailing={<RadioMark isSelected={isSelected} />}
                onPress={() => {
                  playSelectionHaptic();
                  fuelSource.onChange(option);
                }}
              />
            );
          })}
        </ListGroup>
      </View>
      <ListGroup>
        <ValueRow
          icon="cash-multiple"
          label="Currency"
          subtitle="Others are converted into it"
          value={currency.value}
          onPress={() => setIsChoosingCurrency(true)}
        />
      </ListGroup>
      <CurrencySheet
        visible={isChoosingCurrency}
        value={currency.value}
        onSelect={currency.onChange}
        onClose={() => setIsChoosingCurrency(false)}
      />
    </>
  );
}
