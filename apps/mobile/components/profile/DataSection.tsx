import { router } from 'expo-router';
import { useLedgerExport } from '@/components/sharing/useLedgerExport';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { useRoutes } from '@/lib/queries/routes';
import { useSyncSummary } from '@/lib/queries/useSyncSummary';

export function DataSection() {
  const { routes } = useRoutes();
  const syncSummary = useSyncSummary();
  const { exportLedger, isExporting } = useLedgerExport();

  return (
    <Section title="Your data">
      <ListGroup>
        <ValueRow
          icon="map-marker-path"
          label="Saved routes"
          value={routes && String(routes.length)}
          onPress={() => router.push('/saved-routes')}
        />
        <ValueRow
          icon="sync"
          label="Sync"
          value={syncSummary.label}
          onPress={() => router.push('/sync')}
        />
        <ValueRow
          icon="file-export-outline"
          label="Export CSV"
          subtitle={isExporting ? 'Preparing the file…' : 'Every lap, cost and payment'}
          disabled={isExporting}
          onPress={exportLedger}
        />
      </ListGroup>
    </Section>
  );
}
