import { router } from 'expo-router';
import { ListRow } from '@/components/ui/ListRow';

const LABEL = 'Log your first lap';

export function FirstTripRow() {
  return (
    <ListRow
      chevron
      icon="flag-checkered"
      iconTone="highlight"
      title={LABEL}
      accessibilityLabel={LABEL}
      subtitle="The cost splits itself."
      onPress={() => router.navigate({ pathname: '/log', params: { search: 'origin' } })}
    />
  );
}
