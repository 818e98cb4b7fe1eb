import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toast';
import { ValueRow } from '@/components/ui/ValueRow';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { useSupportContact } from '@/lib/profile/useSupportContact';
import { openWebsite } from './openWebsite';

const SUPPORT_ROW = { icon: 'lifebuoy', title: 'Contact support' } as const;
const EXTERNAL_LINK = { role: 'link', trailing: <Icon name="open-in-new" size={18} /> } as const;

const SERVER_PAGES: { icon: IconName; title: string; path: string }[] = [
  { icon: 'lock-outline', title: 'Privacy policy', path: '/privacy' },
  { icon: 'account-remove-outline', title: 'How deletion works', path: '/account-deletion' },
];

function composeEmail(address: string) {
  openURL(`mailto:${address}`).catch(() =>
    showToast({ kind: 'error', message: `Couldn’t open a mail app. Write to ${address}` }),
  );
}

function SupportRow() {
  const { data: supportContact, isError, refetch } = useSupportContact();
  if (supportContact === undefined) {
    return isError ? (
      <ListRow
        {...SUPPORT_ROW}
        subtitle="Didn’t load. Tap to try again."
        onPress={() => void refetch()}
      />
    ) : (
      <ListRow {...SUPPORT_ROW} subtitle="Loading…" />
    );
  }

  return supportContact === null ? (
    <ListRow {...SUPPORT_ROW} subtitle="This server has no contact address" />
  ) : (
    <ListRow
      {...SUPPORT_ROW}
      {...EXTERNAL_LINK}
      subtitle={supportContact}
      onPress={() => composeEmail(supportContact)}
    />
  );
}

export function AboutSection() {
  const { apiUrl } = usePlatform();
  return (
    <Section title="About">
      <ListGroup>
        <SupportRow />
        {SERVER_PAGES.map(({ path, ...row }) => (
          <ListRow
            key={path}
            {...row}
            {...EXTERNAL_LINK}
            onPress={() => openWebsite(apiUrl + path)}
          />
        ))}
        <ValueRow
          icon="information-outline"
          label="Attributions"
          onPress={() => router.push('/attributions')}
        />
      </ListGroup>
    </Section>
  );
}
