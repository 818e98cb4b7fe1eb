import { BodyText } from '@/components/ui/BodyText';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { listMemberFigures } from '@/lib/groups/describeGroup';
import { sortMembersByNet } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { MemberRow } from '../members/MemberRow';

interface ExplanationSheetProps {
  visible: boolean;
  group: ProjectedGroup;
  format: LedgerFormat;
  onClose: () => void;
}

/** The figures behind each member's net. A row opens the entries behind its figures. */
export function ExplanationSheet({ visible, group, format, onClose }: ExplanationSheetProps) {
  const formatCents = (cents: number) => format.formatAmount(cents, group.currency);
  return (
    <Sheet visible={visible} title="Why these?" onClose={onClose}>
      <BodyText tone="muted">
        A balance is what someone paid, minus their share, with payments counted. Those who owe pay
        those who get back, so you may pay someone you never rode with. Nobody pays more than their
        own balance, and making one payment changes no other.
      </BodyText>
      <ListGroup>
        {sortMembersByNet(group.members, format.viewerId).map((member) => (
          <MemberRow
            key={member.user.id}
            member={member}
            group={group}
            subtitle={listMemberFigures(member)
              .map(({ label, cents }) => `${label} ${formatCents(cents)}`)
              .join('\n')}
            format={format}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
