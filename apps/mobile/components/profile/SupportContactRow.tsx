import { openURL } from 'expo-linking';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/toast';
import { useSupportContact } from '@/lib/profile/useSupportContact';

interface EmailDraft {
  subject: string;
  body: string;
}

interface SupportContactRowProps {
  icon: IconName;
  title: string;
  draft?: EmailDraft;
}

function composeEmail(address: string, draft: EmailDraft | undefined) {
  const query = draft
    ? `?subject=${encodeURIComponent(draft.subject)}&body=${encodeURIComponent(draft.body)}`
    : '';
  openURL(`mailto:${address}${query}`).catch(() =>
    showToast({ kind: 'error', message: `Couldn’t open a mail app. Write to ${address}` }),
  );
}

/** Opens an email to the operator of the server. */
export function SupportContactRow({ draft, ...rowProps }: SupportContactRowProps) {
  const { data: supportContact, isError, refetch } = useSupportContact();
  if (supportContact === undefined) {
    return isError ? (
      <ListRow
        {...rowProps}
        subtitle="Didn’t load. Tap to try again."
        onPress={() => void refetch()}
      />
    ) : (
      <ListRow {...rowProps} subtitle="Loading…" />
    );
  }

  return supportContact === null ? (
    <ListRow {...rowProps} subtitle="This server has no contact address" />
  ) : (
    <ListRow
      {...rowProps}
      role="link"
      subtitle={supportContact}
      trailing={<Icon name="open-in-new" size={18} />}
      onPress={() => composeEmail(supportContact, draft)}
    />
  );
}
