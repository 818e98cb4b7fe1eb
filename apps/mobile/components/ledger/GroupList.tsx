import { useState } from 'react';
import { GroupRow } from '@/components/groups/GroupRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { sortGroups } from '@/lib/groups/describeGroup';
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
    <GroupRow key={group.id} group={group} format={format} />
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
