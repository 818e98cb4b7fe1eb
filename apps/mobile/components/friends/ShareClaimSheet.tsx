import { CopyShareButtons } from '@/components/sharing/CopyShareButtons';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { describeRequestError } from '@/lib/api/errorMessages';
import type { UserSummary } from '@/lib/api/generated';
import { useInviteLink } from '@/lib/invite/useInviteLink';
import { useCreateClaimCode } from '@/lib/queries/invites';
import { InviteQrCard } from './InviteQrCard';

interface ShareClaimSheetProps {
  visible: boolean;
  /** A guest of the user, or of one of their groups. */
  guest: UserSummary;
  onClose: () => void;
}

function ClaimLinkPanel({ code, guestName }: { code: string; guestName: string }) {
  const link = useInviteLink(code);
  return (
    <>
      <CopyShareButtons
        subject="invite link"
        textToCopy={link}
        textToShare={`${guestName}, take over your laps and your balance on PitSplit.\n${link}`}
      />
      <InviteQrCard code={code} caption={`Or let ${guestName} scan this with their camera.`} />
    </>
  );
}

/** A new code ends the earlier one, so the sheet creates one only on request, and then keeps it. */
export function ShareClaimSheet({ visible, guest, onClose }: ShareClaimSheetProps) {
  const creation = useCreateClaimCode();
  const code = creation.variables === guest.id ? creation.data : undefined;
  const name = guest.displayName;

  return (
    <Sheet
      visible={visible}
      title={`Invite ${name}`}
      onClose={onClose}
      footer={
        code === undefined && (
          <Button
            label="Create link"
            loading={creation.isPending}
            onPress={() => creation.mutate(guest.id)}
          />
        )
      }
    >
      <BodyText tone="muted">
        {code === undefined
          ? `With this link, ${name} takes over their laps and balances in their own account. It works once, and replaces any earlier link.`
          : `Send it only to ${name}: whoever opens it first can take over.`}
      </BodyText>
      {creation.error && <Notice kind="error" message={describeRequestError(creation.error)} />}
      {code !== undefined && <ClaimLinkPanel code={code} guestName={name} />}
    </Sheet>
  );
}
