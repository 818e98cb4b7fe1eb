import type { Action } from '@/components/ui/action';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SkeletonCard } from '@/components/ui/Skeleton';
import { useProfile } from '@/lib/queries/profile';
import { ShareCodePanel } from './ShareCodePanel';

function InviteCodeContent() {
  const { data: profile, isFetched } = useProfile();
  const code = profile?.inviteCode;
  if (!code) {
    return isFetched ? (
      <Notice icon="cloud-off-outline" message="Your code appears once you’re connected." />
    ) : (
      <SkeletonCard height={114} />
    );
  }
  return (
    <ShareCodePanel
      code={code}
      subject="invite code"
      invitation="Split fuel with me on PitSplit."
    />
  );
}

export function InviteCodePanel({ action }: { action?: Action & { accessibilityLabel?: string } }) {
  return (
    <Section title="Your invite code" action={action}>
      <InviteCodeContent />
    </Section>
  );
}
