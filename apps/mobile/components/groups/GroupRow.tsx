import { router } from 'expo-router';
import { SyncTag } from '@/components/sync/SyncTag';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { describeOwnNet, getGroupSyncState, summarizeGroup } from '@/lib/groups/describeGroup';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { GroupThumbnail } from './GroupThumbnail';

interface GroupRowProps {
  group: ProjectedGroup;
  format: LedgerFormat;
}

/** A group with the viewer's net. It opens the group. */
export function GroupRow({ group, format }: GroupRowProps) {
  return (
    <ListRow
      testID="ledger-group"
      leading={<GroupThumbnail fuelSource={group.fuelSource} />}
      title={group.name}
      titleTone={group.isArchived ? 'muted' : 'text'}
      tag={<SyncTag state={getGroupSyncState(group)} />}
      subtitle={summarizeGroup(group, format)}
      trailing={
        <RowAmount
          value={format.formatAmount(Math.abs(group.netCents), group.currency)}
          caption={describeOwnNet(group.netCents)}
          tone={getBalanceTone(group.netCents)}
        />
      }
      onPress={() => router.push(`/groups/${group.id}`)}
    />
  );
}
