import { Notice } from '@/components/ui/Notice';
import { useConnectionState } from '@/lib/queries/useSyncStatus';
import { CONNECTION_PROBLEMS } from '@/lib/sync/summarizeSync';
import { UpdateNotice } from './UpdateNotice';

/** Says that a screen shows saved or incomplete data. Renders nothing otherwise. */
export function ConnectionNotice() {
  const state = useConnectionState();
  const cause = state === 'online' ? null : CONNECTION_PROBLEMS[state].cause;
  return (
    <>
      {cause && <Notice icon="cloud-off-outline" message={`${cause} Showing saved data.`} />}
      <UpdateNotice />
    </>
  );
}
