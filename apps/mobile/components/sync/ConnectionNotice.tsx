import { Notice } from '@/components/ui/Notice';
import { useConnectionState } from '@/lib/queries/useSyncStatus';

/** Says that a screen shows saved data. Renders nothing while the server answers. */
export function ConnectionNotice() {
  const connectionState = useConnectionState();
  if (connectionState === 'online') return null;
  const cause = connectionState === 'offline' ? 'Offline.' : 'The server is having trouble.';
  return <Notice icon="cloud-off-outline" message={`${cause} Showing saved data.`} />;
}
