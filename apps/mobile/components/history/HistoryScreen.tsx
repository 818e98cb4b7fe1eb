import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { useHistoryFilter, type RoleChoice } from '@/lib/history/useHistoryFilter';
import { useHistory } from '@/lib/queries/history';
import { spacing } from '@/lib/theme/tokens';
import { DateFilter } from './DateFilter';
import { GroupFilter } from './GroupFilter';
import { HistoryList } from './HistoryList';
import { UserFilter } from './UserFilter';

const ROLE_OPTIONS: { value: RoleChoice; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'driver', label: 'Driver' },
  { value: 'rider', label: 'Rider' },
];

export function HistoryScreen() {
  const { month } = useLocalSearchParams<{ month?: string }>();
  const { choices, setChoices, filter, isFiltered, clearFilter, searchError } =
    useHistoryFilter(month);
  const { items, lastIncompleteDay, isPartial, error, pagination } = useHistory(
    filter,
    choices.dayRange,
  );
  const { searchText } = choices;
  const setSearchText = (text: string) => setChoices({ searchText: text });

  function renderStatus() {
    if (!items) return error ? <LoadError error={error} /> : <SkeletonRows rowCount={6} />;
    if (items.length > 0 || pagination.hasNextPage) return null;
    return isFiltered ? (
      <EmptyState
        compact
        title="Nothing matches"
        message="Try other words, dates or players."
        action={{ label: 'Clear filters', onPress: clearFilter }}
      />
    ) : (
      <EmptyState
        title="No laps yet"
        message="Your laps, costs and payments show up here."
        action={{ label: 'Log a lap', onPress: () => router.dismissTo('/log') }}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      title="History"
      subheader={
        <TextField
          hideLabel
          label="Search by place or cost"
          placeholder="Place or cost"
          icon="magnify"
          value={searchText}
          onChangeText={setSearchText}
          error={searchError}
          autoCorrect={false}
          returnKeyType="search"
          suffix={
            searchText ? (
              <IconButton
                plain
                icon="close"
                tone="muted"
                label="Clear search"
                onPress={() => setSearchText('')}
              />
            ) : undefined
          }
        />
      }
    >
      <HistoryList
        items={items}
        lastIncompleteDay={lastIncompleteDay}
        isFiltered={isFiltered}
        pagination={pagination}
        status={renderStatus()}
        header={
          <>
            <SegmentedControl
              label="Your role"
              options={ROLE_OPTIONS}
              value={choices.role}
              onChange={(role) => setChoices({ role })}
            />
            <View>
              <View style={styles.chips}>
                <DateFilter
                  dayRange={choices.dayRange}
                  onChange={(dayRange) => setChoices({ dayRange })}
                />
                <GroupFilter
                  groupId={choices.groupId}
                  onChange={(groupId) => setChoices({ groupId })}
                />
              </View>
              <UserFilter userId={choices.userId} onChange={(userId) => setChoices({ userId })} />
            </View>
            {isPartial ? (
              <Notice
                kind="warning"
                icon="cloud-off-outline"
                message="Only the recent entries saved on this phone are shown. The rest need a connection."
              />
            ) : (
              items && <ConnectionNotice />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The chips' 44-point targets supply part of the gap.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.sm },
});
