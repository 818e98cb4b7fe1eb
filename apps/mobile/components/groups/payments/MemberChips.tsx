import { FieldError } from '@/components/ui/FieldError';
import { RadioChips } from '@/components/ui/RadioChips';
import { Section } from '@/components/ui/Section';
import type { GroupMember } from '@/lib/api/generated';
import { getSubjectName, sortMembersByName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';

interface MemberChipsProps {
  label: string;
  members: readonly GroupMember[];
  value: GroupMember | undefined;
  error: string | undefined;
  format: LedgerFormat;
  onChange: (userId: string) => void;
}

/** A field that selects one of `members`. */
export function MemberChips({ label, members, value, error, format, onChange }: MemberChipsProps) {
  const options = sortMembersByName(members, format.viewerId).map(({ user }) => ({
    value: user.id,
    label: getSubjectName(user, format),
  }));
  return (
    <Section title={label}>
      <RadioChips
        label={label}
        options={options}
        value={value?.user.id ?? ''}
        onChange={onChange}
      />
      <FieldError message={error} />
    </Section>
  );
}
