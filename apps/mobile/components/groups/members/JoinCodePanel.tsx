import { ShareCodePanel } from '@/components/friends/ShareCodePanel';
import { Notice } from '@/components/ui/Notice';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';

export function JoinCodePanel({ group: { name, joinCode } }: { group: ProjectedGroup }) {
  if (joinCode === null) {
    return (
      <Notice icon="cloud-off-outline" message="The code appears once the group has synced." />
    );
  }
  return (
    <ShareCodePanel code={joinCode} subject="group code" invitation={`Join ${name} on PitSplit.`} />
  );
}
