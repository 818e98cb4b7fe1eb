import { useState } from 'react';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RadioChips } from '@/components/ui/RadioChips';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { KnownUser } from '@/lib/api/generated';
import { getSubjectName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';

/** With more users, chips would push the split off the screen. */
const MAX_CHIP_COUNT = 8;

interface PayerFieldProps {
  label: string;
  users: readonly KnownUser[];
  value: string;
  format: LedgerFormat;
  onChange: (userId: string) => void;
}

function PayerPicker({ label, users, value, format, onChange }: PayerFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const payer = users.find(({ id }) => id === value);
  const payerName = payer ? getSubjectName(payer, format) : 'Choose someone';

  function selectPayer(userId: string) {
    onChange(userId);
    setIsOpen(false);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          chevron
          leading={payer && <UserAvatar userId={payer.id} kind={payer.kind} />}
          title={payerName}
          accessibilityLabel={`${label}: ${payerName}`}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {users.map((user) => (
            <ListRow
              key={user.id}
              role="radio"
              checked={user.id === value}
              leading={<UserAvatar userId={user.id} kind={user.kind} />}
              title={getSubjectName(user, format)}
              trailing={user.id === value && <Icon name="check-bold" tone="primary" />}
              onPress={() => selectPayer(user.id)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

export function PayerField(props: PayerFieldProps) {
  const { label, users, value, format, onChange } = props;
  const options = users.map((user) => ({ value: user.id, label: getSubjectName(user, format) }));
  return (
    <Section title={label}>
      {users.length > MAX_CHIP_COUNT ? (
        <PayerPicker {...props} />
      ) : (
        <RadioChips label={label} options={options} value={value} onChange={onChange} />
      )}
    </Section>
  );
}
