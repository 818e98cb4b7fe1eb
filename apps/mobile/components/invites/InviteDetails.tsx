import { BodyText } from '@/components/ui/BodyText';
import { PixelText } from '@/components/ui/PixelText';
import type { FriendInvite, GroupInvite, InvitePreview } from '@/lib/api/generated';
import { formatCount } from '@/lib/groups/describeGroup';
import { GROUP_KINDS } from '@/lib/groups/groupKinds';
import { ClaimInviteDetails } from './ClaimInviteDetails';
import { InviteCard } from './InviteCard';

function InviteHeadline({ title, caption }: { title: string; caption: string }) {
  return (
    <>
      <PixelText role="heading" size={20} tone="highlight" glow align="center">
        {title}
      </PixelText>
      <BodyText tone="muted" align="center">
        {caption}
      </BodyText>
    </>
  );
}

function FriendInviteDetails({ invite: { inviter, isFriend } }: { invite: FriendInvite }) {
  const name = inviter.displayName;
  return (
    <InviteCard
      scene="fuelStation"
      inviter={inviter}
      invitation={isFriend ? `You and ${name} are already friends` : `${name} invites you`}
    >
      <InviteHeadline
        title={isFriend ? 'Ready to race' : 'Be player 2'}
        caption="Friends can put each other on a lap, and both phones show who owes what."
      />
    </InviteCard>
  );
}

function GroupInviteDetails({ invite: { inviter, group, isMember } }: { invite: GroupInvite }) {
  const { label, scene, description } = GROUP_KINDS[group.fuelSource];
  const memberCount = formatCount(group.memberCount, 'person', 'people');
  return (
    <>
      <InviteCard
        scene={scene}
        inviter={inviter}
        invitation={
          isMember ? 'You’re already in this group' : `${inviter.displayName} invites you to`
        }
      >
        <InviteHeadline
          title={group.name}
          caption={`${label} · ${memberCount} · ${group.currency}`}
        />
      </InviteCard>
      <BodyText tone="muted" align="center">
        {description} Everyone in the group sees all of its laps, costs and payments.
      </BodyText>
    </>
  );
}

/** Who is inviting, and to what. */
export function InviteDetails({ invite }: { invite: InvitePreview }) {
  if (invite.type === 'friend') return <FriendInviteDetails invite={invite} />;
  if (invite.type === 'group') return <GroupInviteDetails invite={invite} />;
  return <ClaimInviteDetails invite={invite} />;
}
