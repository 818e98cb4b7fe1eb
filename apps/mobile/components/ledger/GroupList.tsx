import { router } from 'expo-router';
import { useState } from 'react';
import { GroupThumbnail } from '@/components/groups/GroupThumbnail';
import { SyncTag } from '@/components/sync/SyncTag';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Section } from '@/components/ui/Section';
import {
  describeOwnNet,
  getGroupSyncState,
  sortGroups,
  summarizeGroup,
} from '@/lib/groups/describeGroup';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';

interface GroupListProps {
  groups: readonly ProjectedGroup[];
  format: LedgerFormat;
  onAdd: () => void;
}

export function GroupList({ groups, format, onAdd }: GroupListProps) {
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const sortedGroups = sortGroups(groups);
  const archivedGroups = sortedGroups.filter(({ isArchived }) => isArchived);

  const renderGroup = (group: ProjectedGroup) => (
    <ListRow
      key={group.id}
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

  return (
    <Section title="Groups" action={{ label: 'New or join', onPress: onAdd }}>
      <ListGroup>
        {sortedGroups.filter(({ isArchived }) => !isArchived).map(renderGroup)}
        {archivedGroups.length > 0 && (
          <ListRow
            icon="archive-outline"
            iconTone="muted"
            title={`${isArchiveOpen ? 'Hide' : 'Show'} ${archivedGroups.length} archived`}
            titleTone="muted"
            onPress={() => setIsArchiveOpen(!isArchiveOpen)}
          />
        )}
        {isArchiveOpen && archivedGroups.map(renderGroup)}
      </ListGroup>
    </Section>
  );
}
