import { useState } from 'react';
import { View } from 'react-native';
import { AvatarSprite } from '@/components/arcade/AvatarSprite';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RowAmount } from '@/components/ui/RowAmount';
import { Sheet } from '@/components/ui/Sheet';
import type { GroupInvite, UserSummary } from '@/lib/api/generated';
import { describeOtherNet } from '@/lib/groups/describeGroup';
import { playSelectionHaptic } from '@/lib/haptics';
import { getBalanceTone } from '@/lib/ledger/balances';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { createUserLabeler } from '@/lib/users/userLabels';
import { getAcceptLabel, type InviteAcceptance } from './useInviteAcceptance';

interface GuestQuestionSheetProps {
  code: string;
  invite: GroupInvite;
  acceptance: InviteAcceptance;
}

/** Joins the group as a new member, or as one of its guests. */
export function GuestQuestionSheet({ code, invite, acceptance }: GuestQuestionSheetProps) {
  const { viewerId, formatAmount } = useLedgerFormat();
  const [guest, setGuest] = useState<UserSummary | null>(null);
  const getGuestLabel = createUserLabeler(invite.guests.map(({ user }) => user));

  function getChoiceProps(choice: UserSummary | null) {
    const checked = choice?.id === guest?.id;
    return {
      role: 'radio',
      checked,
      titleTone: checked ? 'highlight' : undefined,
      tag: checked && <Icon name="check-bold" size={20} tone="highlight" />,
      disabled: acceptance.isPending,
      onPress() {
        playSelectionHaptic();
        setGuest(choice);
      },
    } as const;
  }

  return (
    <Sheet
      visible={acceptance.isAskingForGuest}
      title="Are you one of these guests?"
      onClose={acceptance.cancelGuestQuestion}
      onDismissed={() => setGuest(null)}
      footer={
        <>
          <BodyText size={13} tone="muted" align="center">
            {guest
              ? `${getGuestLabel(guest)}’s laps and balance become yours. This can’t be undone.`
              : 'If someone already logged your share, pick your name.'}
          </BodyText>
          <Button
            label={guest ? 'That’s me' : getAcceptLabel(invite)}
            loading={acceptance.isPending}
            onPress={() => acceptance.joinGroup(code, guest)}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label="Guests">
        <ListGroup>
          <ListRow
            {...getChoiceProps(null)}
            leading={<AvatarSprite userId={viewerId} />}
            title="No, none of them"
          />
          {invite.guests.map(({ user, netCents }) => (
            <ListRow
              key={user.id}
              {...getChoiceProps(user)}
              leading={<AvatarSprite userId={user.id} isGuest />}
              title={getGuestLabel(user)}
              trailing={
                <RowAmount
                  value={formatAmount(Math.abs(netCents), invite.group.currency)}
                  caption={describeOtherNet(netCents)}
                  tone={getBalanceTone(netCents)}
                />
              }
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
