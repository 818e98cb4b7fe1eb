import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { ListGroupItem } from '@/components/ui/ListGroupItem';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import type { Pagination } from '@/lib/queries/pagination';
import { useAccount } from '@/lib/session/AccountContext';
import { spacing } from '@/lib/theme/tokens';
import { NextPageStatus } from './NextPageStatus';

const INITIAL_ROW_COUNT = 14;
/** In screen heights, the visible one included. */
const RENDER_WINDOW_SIZE = 7;

export interface ListSection<Item> {
  key: string;
  title: string;
  detail?: string;
  isHighlighted?: boolean;
  data: readonly Item[];
}

export interface SectionedListProps<Item> {
  sections: readonly ListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Replaces the plain heading. */
  renderHeading?: (section: ListSection<Item>) => ReactElement;
  pagination: Pagination;
  header: ReactNode;
  /** A loading, empty or error state, shown below any rows. */
  status: ReactNode;
  testID: string;
}

function renderPlainHeading({ title, detail }: ListSection<unknown>) {
  return (
    <View style={styles.sectionHeader}>
      <Section title={title} detail={detail} />
    </View>
  );
}

/** A virtualised list of titled sections that loads its next page near the end. */
export function SectionedList<Item>(props: SectionedListProps<Item>) {
  const { sections, getKey, renderRow, pagination, header, status, testID } = props;
  const { renderHeading = renderPlainHeading } = props;
  const refreshControl = useRefreshControl(useAccount().engine.requestSync);

  return (
    <SectionList
      testID={testID}
      sections={sections}
      keyExtractor={getKey}
      renderSectionHeader={({ section }) => renderHeading(section)}
      renderItem={({ item, index, section }) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isHighlighted={section.isHighlighted}
        >
          {renderRow(item)}
        </ListGroupItem>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {status}
          <NextPageStatus pagination={pagination} />
        </View>
      }
      onEndReached={pagination.isNextPageError ? undefined : pagination.loadNextPage}
      onEndReachedThreshold={1}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
});
