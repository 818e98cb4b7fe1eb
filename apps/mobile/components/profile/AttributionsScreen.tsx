import { openURL } from 'expo-linking';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toast';
import { BUNDLED_FONTS, MAP_ATTRIBUTIONS } from '@/lib/profile/attributions';
import { FontLicenseRow } from './FontLicenseRow';

function openWebsite(url: string) {
  openURL(url).catch(() => showToast({ kind: 'error', message: `Couldn’t open ${url}` }));
}

export function AttributionsScreen() {
  return (
    <Screen title="Attributions">
      <Section title="Roads and places">
        <ListGroup>
          {MAP_ATTRIBUTIONS.map(({ name, credit, url }) => (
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
      <Section title="Fonts and icons">
        <ListGroup>
          {BUNDLED_FONTS.map((font) => (
            <FontLicenseRow key={font.name} font={font} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
