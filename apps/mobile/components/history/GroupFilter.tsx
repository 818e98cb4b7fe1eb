import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RadioMark } from '@/components/ui/RadioMark';
import { Sheet } from '@/components/ui/Sheet';
import { useLedger } from '@/lib/queries/ledger';

const NO_GROUP_FILTER = { id: undefined, name: 'Everything' };

interface GroupFilterProps {
  /** Undefined selects the entries of every group and those outside groups. */
  groupId: string | undefined;
  onChange: (groupId: string | undefined) => void;
}

export function GroupFilter({ groupId, onChange }: GroupFilterProps) {
  const groups = useLedger().ledger?.groups ?? [];
  const [isOpen, setIsOpen] = useState(false);
  if (groups.length === 0 && !groupId) return null;
  const groupName = groups.find(({ id }) => id === groupId)?.name;

  function selectGroup(id: string | undefined) {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        role="button"
        icon="account-group-outline"
        label={groupName ?? 'Group'}
        accessibilityLabel={`Group: ${groupName ?? NO_GROUP_FILTER.name}`}
        selected={groupId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Group" onClose={() => setIsOpen(false)}>
        <ListGroup>
          {[NO_GROUP_FILTER, ...groups].map(({ id, name }) => (
            <ListRow
              key={id ?? 'all'}
              role="radio"
              title={name}
              checked={id === groupId}
              trailing={<RadioMark isSelected={id === groupId} />}
              onPress={() => selectGroup(id)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
