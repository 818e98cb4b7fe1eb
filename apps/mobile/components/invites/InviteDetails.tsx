import { BodyText } from '@/components/ui/BodyText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PixelText } from '@/components/ui/PixelText';
import type { FriendInvite, GroupInvite, InvitePreview } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatCount';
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

interface InviteFact {
  icon: IconName;
  title: string;
  subtitle: string;
}

function InviteFacts({ facts }: { facts: InviteFact[] }) {
  return (
    <ListGroup>
      {facts.map(({ icon, title, subtitle }) => (
        <ListRow key={title} leading={<IconTile icon={icon} />} title={title} subtitle={subtitle} />
      ))}
    </ListGroup>
  );
}

const FRIEND_FACTS: InviteFact[] = [
  {
    icon: 'flag-checkered',
    title: 'Share laps',
    subtitle: 'Either of you can put the other on a lap.',
  },
  { icon: 'scale-balance', title: 'One balance', subtitle: 'Both phones show who owes what.' },
  { icon: 'trophy', title: 'Race each other', subtitle: 'Your distances meet on the leaderboard.' },
];

const GROUP_FACTS: InviteFact[] = [
  {
    icon: 'scale-balance',
    title: 'One balance each',
    subtitle: 'A few payments settle the whole group.',
  },
  {
    icon: 'account-group-outline',
    title: 'Open to the group',
    subtitle: 'Everyone sees every lap, cost and payment.',
  },
];

function FriendInviteDetails({ invite: { inviter, isFriend } }: { invite: FriendInvite }) {
  const name = inviter.displayName;
  return (
    <>
      <InviteCard
        scene="fuelStation"
        inviter={inviter}
        invitation={isFriend ? `You and ${name} are already friends` : `${name} invites you`}
      >
        <InviteHeadline
          title={isFriend ? 'Ready to race' : 'Be player 2'}
          caption="Split the cost of every lap."
        />
      </InviteCard>
      <InviteFacts facts={FRIEND_FACTS} />
    </>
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
        <InviteHeadline title={group.name} caption={`${memberCount} · ${group.currency}`} />
      </InviteCard>
      <InviteFacts
        facts={[{ icon: 'gas-station', title: label, subtitle: description }, ...GROUP_FACTS]}
      />
    </>
  );
}

/** Who is inviting, and to what. */
export function InviteDetails({ invite }: { invite: InvitePreview }) {
  if (invite.type === 'friend') return <FriendInviteDetails invite={invite} />;
  if (invite.type === 'group') return <GroupInviteDetails invite={invite} />;
  return <ClaimInviteDetails invite={invite} />;
}
