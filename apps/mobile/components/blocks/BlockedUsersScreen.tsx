import { router } from 'expo-router';
import { useState } from 'react';
import { AvatarSprite } from '@/components/arcade/AvatarSprite';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { UserSummary } from '@/lib/api/generated';
import { useBlockedUsers } from '@/lib/queries/blocks';
import { useAccount } from '@/lib/session/AccountContext';
import { createUserLabeler } from '@/lib/users/userLabels';
import { UnblockDialog } from './UnblockDialog';

function BlockedUserList({ users }: { users: UserSummary[] }) {
  const [selection, setSelection] = useState<{ userId: string; userLabel: string }>();
  const [isConfirming, setIsConfirming] = useState(false);
  const getUserLabel = createUserLabeler(users);

  function confirmUnblock(user: UserSummary) {
    setSelection({ userId: user.id, userLabel: getUserLabel(user) });
    setIsConfirming(true);
  }

  return (
    <>
      <BodyText tone="muted">
        They can’t add you, put you on a lap or cost, or show up in your Activity.
      </BodyText>
      <ListGroup>
        {users.map((user) => (
          <ListRow
            key={user.id}
            leading={<AvatarSprite userId={user.id} size={36} />}
            title={getUserLabel(user)}
            onPress={() => router.push(`/users/${user.id}`)}
            control={
              <Button
                variant="text"
                label="Unblock"
                accessibilityLabel={`Unblock ${getUserLabel(user)}`}
                onPress={() => confirmUnblock(user)}
              />
            }
          />
        ))}
      </ListGroup>
      {selection && (
        <UnblockDialog
          {...selection}
          visible={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function BlockedUsersScreen() {
  const { engine } = useAccount();
  const { data: users, error } = useBlockedUsers();

  function renderContent() {
    if (!users) return error ? <LoadError error={error} /> : <SkeletonRows />;
    if (users.length > 0) return <BlockedUserList users={users} />;
    return (
      <EmptyState
        scene="garage"
        title="No one blocked"
        message="To block someone, open their ledger and choose Block in its menu."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }

  return (
    <Screen title="Blocked players" onRefresh={engine.requestSync}>
      {users && <ConnectionNotice />}
      {renderContent()}
    </Screen>
  );
}
