import { GroupRow } from '@/components/groups/GroupRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';

interface SharedGroupsProps {
  groups: readonly ProjectedGroup[];
  format: LedgerFormat;
}

/** The groups that the viewer shares with one user. Renders nothing when there are none. */
export function SharedGroups({ groups, format }: SharedGroupsProps) {
  if (groups.length === 0) return null;
  return (
    <Section title="Groups together">
      <ListGroup>
        {groups.map((group) => (
          <GroupRow key={group.id} group={group} format={format} />
        ))}
      </ListGroup>
    </Section>
  );
}
