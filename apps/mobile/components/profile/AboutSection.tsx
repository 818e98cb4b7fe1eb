import { router } from 'expo-router';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { openWebsite } from './openWebsite';
import { SupportContactRow } from './SupportContactRow';

const SERVER_PAGES: { icon: IconName; title: string; path: string }[] = [
  { icon: 'lock-outline', title: 'Privacy policy', path: '/privacy' },
  { icon: 'account-remove-outline', title: 'How deletion works', path: '/account-deletion' },
];

export function AboutSection() {
  const { apiUrl } = usePlatform();
  return (
    <Section title="About">
      <ListGroup>
        <SupportContactRow icon="lifebuoy" title="Contact support" />
        {SERVER_PAGES.map(({ path, ...row }) => (
          <ListRow
            key={path}
            {...row}
            role="link"
            trailing={<Icon name="open-in-new" size={18} />}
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
