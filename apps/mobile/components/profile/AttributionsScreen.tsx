import { openURL } from 'expo-linking';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toast';
import { ATTRIBUTION_GROUPS } from '@/lib/profile/attributions';

function openWebsite(url: string) {
  openURL(url).catch(() => showToast({ kind: 'error', message: `Couldn’t open ${url}` }));
}

export function AttributionsScreen() {
  return (
    <Screen title="Attributions">
      {ATTRIBUTION_GROUPS.map(({ title, attributions }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {attributions.map(({ name, credit, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={credit}
                trailing={<Icon name="open-in-new" size={18} />}
                onPress={() => openWebsite(url)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
