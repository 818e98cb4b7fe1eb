import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { StoredGroup } from '@/lib/sync/records';
import { findUserName } from '@/lib/tripForm/context';
import { listExcludedUserIds, selectGroup } from '@/lib/tripForm/groupChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { joinNames } from '@/lib/trips/describeTrip';

interface GroupSheetProps {
  form: TripForm;
  groups: StoredGroup[];
  visible: boolean;
  onClose: () => void;
}

function describeGroup(group: StoredGroup | null): string {
  if (!group) return 'Between you and your friends';
  const fuel = group.fuelSource === 'receipts' ? 'fuel by receipt' : 'fuel by distance';
  return `${group.currency} · ${fuel}`;
}

/** A new trip can go anywhere and loses whoever is not allowed there. An edit loses no one. */
export function GroupSheet({ form, groups, visible, onClose }: GroupSheetProps) {
  const { values, context } = form;

  function renderChoice(group: StoredGroup | null) {
    const groupId = group?.id ?? null;
    const isSelected = groupId === values.groupId;
    const excludedNames = listExcludedUserIds(values, groupId, context).map(
      (userId) => findUserName(userId, context) ?? 'Someone',
    );
    const isDisabled = excludedNames.length > 0 && context.editedTrip !== null;
    const names = joinNames(excludedNames);
    const exclusion = isDisabled ? `Take ${names} off the lap first` : `Takes ${names} off the lap`;

    function moveTrip() {
      form.updateValues((current) => selectGroup(current, groupId, context));
      onClose();
    }

    return (
      <ListRow
        key={groupId}
        role="radio"
        checked={isSelected}
        disabled={isDisabled}
        icon={group ? 'account-group' : 'account-outline'}
        title={group?.name ?? 'No group'}
        subtitle={excludedNames.length > 0 ? exclusion : describeGroup(group)}
        trailing={isSelected && <Icon name="checkbox-marked" tone="primary" />}
        onPress={moveTrip}
      />
    );
  }

  return (
    <Sheet visible={visible} title="Group" onClose={onClose}>
      <ListGroup>{[null, ...groups].map(renderChoice)}</ListGroup>
    </Sheet>
  );
}
