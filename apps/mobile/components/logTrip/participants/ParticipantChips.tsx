import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/lib/theme/tokens';
import { getCandidateName, type FormUser, type TripFormContext } from '@/lib/tripForm/context';

interface ParticipantChipsProps {
  context: TripFormContext;
  candidates: FormUser[];
  selectedIds: (string | null)[];
  role: 'checkbox' | 'radio';
  /** Follows the name in each chip's accessibility label, such as "paid for the fuel". */
  labelSuffix: string;
  onPress: (userId: string) => void;
}

export function ParticipantChips(props: ParticipantChipsProps) {
  const { context, candidates, selectedIds, role, labelSuffix, onPress } = props;
  return (
    <View style={chipStyles.row}>
      {candidates.map((candidate) => (
        <Chip
          key={candidate.userId}
          role={role}
          label={getCandidateName(candidate, context)}
          accessibilityLabel={`${getCandidateName(candidate, context)} ${labelSuffix}`}
          selected={selectedIds.includes(candidate.userId)}
          onPress={() => onPress(candidate.userId)}
        />
      ))}
    </View>
  );
}

export const chipStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
