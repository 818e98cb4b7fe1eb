import { SupportContactRow } from '@/components/profile/SupportContactRow';
import type { UserSummary } from '@/lib/api/generated';
import { useAccount } from '@/lib/session/AccountContext';

/** Drafts an email to the operator, with the ids by which they can find both accounts. */
export function ReportUserRow({ user }: { user: UserSummary }) {
  const { userId: reporterId } = useAccount();
  const draft = {
    subject: `PitSplit report: ${user.displayName}`,
    body: `Player: ${user.displayName} (${user.id})\r\nReported by: ${reporterId}\r\n\r\nWhat happened:\r\n`,
  };
  return <SupportContactRow icon="flag-outline" title="Report" draft={draft} />;
}
