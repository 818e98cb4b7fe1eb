import { router } from 'expo-router';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

/** It shows no figure, because each change of the ledger would then also request the months. */
export function MonthsLinkRow() {
  return (
    <ListGroup>
      <ListRow
        chevron
        icon="chart-bar"
        accessibilityLabel="Your months"
        title="Your months"
        subtitle="What you spent, and what sharing saved"
        onPress={() => router.push('/months')}
      />
    </ListGroup>
  );
}
