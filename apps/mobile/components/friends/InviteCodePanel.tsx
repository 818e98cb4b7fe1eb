import { InviteCodeTiles } from '@/components/arcade/InviteCodeTiles';
import { CopyShareButtons } from '@/components/sharing/CopyShareButtons';
import type { Action } from '@/components/ui/action';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SkeletonCard } from '@/components/ui/Skeleton';
import { useProfile } from '@/lib/queries/profile';
import { buildInviteMessage } from '@/lib/invite/inviteLink';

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
    <>
      <InviteCodeTiles code={code} />
      <CopyShareButtons
        subject="invite code"
        textToCopy={code}
        textToShare={buildInviteMessage(code)}
      />
    </>
  );
}

export function InviteCodePanel({ action }: { action?: Action & { accessibilityLabel?: string } }) {
  return (
    <Section title="Your invite code" action={action}>
      <InviteCodeContent />
    </Section>
  );
}
