import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListGroupItem } from '@/components/ui/ListGroupItem';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import {
  BUNDLED_FONTS,
  BUNDLED_LIBRARIES,
  MAP_ATTRIBUTIONS,
  type LicenseNotice,
} from '@/lib/profile/attributions';
import { spacing } from '@/lib/theme/tokens';
import { openWebsite } from './openWebsite';

export function AttributionsScreen() {
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  function renderNoticeRow(notice: LicenseNotice) {
    return (
      <ListRow
        key={notice.name}
        chevron
        title={notice.name}
        subtitle={notice.licenseName}
        onPress={() => setOpenNotice(notice)}
      />
    );
  }

  return (
    <Screen title="Attributions" scroll={false}>
      <FlatList
        data={BUNDLED_LIBRARIES}
        keyExtractor={({ name }) => name}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          <View style={styles.header}>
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
              <ListGroup>{BUNDLED_FONTS.map(renderNoticeRow)}</ListGroup>
            </Section>
            <Section title="Libraries" detail={String(BUNDLED_LIBRARIES.length)} />
          </View>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === BUNDLED_LIBRARIES.length - 1}>
            {renderNoticeRow(item)}
          </ListGroupItem>
        )}
      />
      <Sheet visible={openNotice !== null} title="Licence" onClose={() => setOpenNotice(null)}>
        <BodyText bold size={17}>
          {openNotice?.name}
        </BodyText>
        {openNotice?.paragraphs.map((paragraph, index) => (
          <BodyText key={index} size={13} tone="muted">
            {paragraph}
          </BodyText>
        ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingBottom: spacing.sm } });
