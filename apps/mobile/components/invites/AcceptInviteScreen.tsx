import { parseAnyInviteCode } from '@pitsplit/shared';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { FriendJoinedScreen } from '@/components/friends/FriendJoinedScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard, SkeletonRows } from '@/components/ui/Skeleton';
import { describeInviteError, isCodeRefused } from '@/lib/invite/describeInviteError';
import { usePreviewInvite } from '@/lib/queries/invites';
import { GuestQuestionSheet } from './GuestQuestionSheet';
import { InviteDetails } from './InviteDetails';
import { getAcceptLabel, useInviteAcceptance } from './useInviteAcceptance';

const TITLE = 'Invite';

function UnusableInviteScreen({ message }: { message: string }) {
  return (
    <Screen title={TITLE} footer={<Button label="Done" onPress={navigateBack} />}>
      <EmptyState title="Can’t use this invite" message={message} />
    </Screen>
  );
}

function InviteLanding({ code }: { code: string }) {
  const { data: invite, error, mutate: lookUpCode } = usePreviewInvite();
  const [refusal, setRefusal] = useState<string>();
  const acceptance = useInviteAcceptance(setRefusal);
  useEffect(() => lookUpCode(code), [code, lookUpCode]);

  if (acceptance.addedFriend) return <FriendJoinedScreen friend={acceptance.addedFriend} />;
  if (isCodeRefused(error)) {
    return <UnusableInviteScreen message={describeInviteError(error, code)} />;
  }
  if (!invite) {
    return (
      <Screen title={TITLE}>
        {error ? (
          <ErrorState message={describeInviteError(error, code)} onRetry={() => lookUpCode(code)} />
        ) : (
          <>
            <SkeletonCard height={240} />
            <SkeletonRows />
          </>
        )}
      </Screen>
    );
  }

  const handlePress = () => {
    setRefusal(undefined);
    acceptance.acceptInvite(code, invite);
  };
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {refusal && <Notice kind="error" message={refusal} />}
          <Button
            label={getAcceptLabel(invite)}
            loading={acceptance.isPending}
            onPress={handlePress}
          />
        </>
      }
    >
      <InviteDetails invite={invite} />
      {invite.type === 'group' && (
        <GuestQuestionSheet code={code} invite={invite} acceptance={acceptance} />
      )}
    </Screen>
  );
}

/** The landing of an invite link. A link never accepts an invite without a tap. */
export function AcceptInviteScreen() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const parsed = parseAnyInviteCode(code);
  return parsed.ok ? (
    <InviteLanding key={parsed.value} code={parsed.value} />
  ) : (
    <UnusableInviteScreen message="Part of this link is missing. Ask for it again." />
  );
}
