import { InviteCodeTiles } from '@/components/arcade/InviteCodeTiles';
import { CopyShareButtons } from '@/components/sharing/CopyShareButtons';
import { buildInviteMessage } from '@/lib/invite/inviteLink';
import { useInviteLink } from '@/lib/invite/useInviteLink';

interface ShareCodePanelProps {
  code: string;
  /** Names the code in the buttons' labels, in lower case: "group code". */
  subject: string;
  /** The first sentence of the shared message. */
  invitation: string;
}

export function ShareCodePanel({ code, subject, invitation }: ShareCodePanelProps) {
  const link = useInviteLink(code);
  return (
    <>
      <InviteCodeTiles code={code} />
      <CopyShareButtons
        subject={subject}
        textToCopy={code}
        textToShare={buildInviteMessage(invitation, code, link)}
      />
    </>
  );
}
