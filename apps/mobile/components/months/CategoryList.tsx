import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AvatarSprite } from '@/components/arcade/AvatarSprite';
import { IconTile, TILE_SIZE } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RouteThumbnail } from '@/components/ui/RouteThumbnail';
import { RowAmount } from '@/components/ui/RowAmount';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { describeRequestError } from '@/lib/api/errorMessages';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { describeCategoryEntries, getCategoryTitle } from '@/lib/months/describeMonth';
import type { MonthCategory } from '@/lib/months/monthSchema';
import type { MonthSummary } from '@/lib/months/summarizeMonth';
import { useMonthCategories } from '@/lib/queries/months';
import { useRoutes } from '@/lib/queries/routes';

function SavedRouteThumbnail({ routeId }: { routeId: string | null }) {
  const route = useRoutes().routes?.find(({ id }) => id === routeId);
  return route?.polyline ? (
    <RouteThumbnail trip={route} />
  ) : (
    <IconTile icon="map-marker-path" tone="secondary" />
  );
}

function CategoryThumbnail({ category: { type, id, companions } }: { category: MonthCategory }) {
  const [companion] = companions;
  if (type === 'route') return <SavedRouteThumbnail routeId={id} />;
  if (type === 'group') return <IconTile icon="account-group" tone="secondary" />;
  if (type === 'other') return <IconTile icon="dots-horizontal" tone="muted" />;
  if (!companion) return <IconTile icon="account-outline" tone="secondary" />;
  return (
    <View style={styles.avatar}>
      <AvatarSprite
        userId={companion.id}
        isGuest={companion.kind === 'guest'}
        isDeleted={companion.kind === 'deleted'}
      />
    </View>
  );
}

export function CategoryList({ summary, format }: { summary: MonthSummary; format: LedgerFormat }) {
  const { figures, currency } = summary;
  const { categories, error, refetch } = useMonthCategories(figures, currency);
  const isNarrow = useIsNarrowWindow();

  function renderRow(category: MonthCategory) {
    const { type, id, name, companions, shareCents } = category;
    const isOwnGroup = type === 'group' && name !== null;
    return (
      <ListRow
        key={id ?? [type, ...companions.map((companion) => companion.id)].join()}
        testID="month-category"
        leading={!isNarrow && <CategoryThumbnail category={category} />}
        titleLineCount={3}
        title={getCategoryTitle(category, format.getUserLabel)}
        subtitle={describeCategoryEntries(category)}
        trailing={<RowAmount value={format.formatAmount(shareCents, currency)} />}
        onPress={isOwnGroup ? () => router.push(`/groups/${id}`) : undefined}
      />
    );
  }

  return (
    <Section title="Where it went">
      {categories && <ListGroup>{categories.map(renderRow)}</ListGroup>}
      {!categories && !error && <SkeletonRows />}
      {!categories && error && (
        <Notice
          message={describeRequestError(error)}
          actions={[{ label: 'Try again', onPress: () => void refetch() }]}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ avatar: { width: TILE_SIZE, alignItems: 'center' } });
