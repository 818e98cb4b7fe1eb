import { router } from 'expo-router';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { MonthList } from '@/components/trips/MonthList';
import { TripRow } from '@/components/trips/TripRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import type { Trip } from '@/lib/api/generated';
import { useLedger } from '@/lib/queries/ledger';
import { useTripHistory } from '@/lib/queries/trips';
import { parseTripAt } from '@/lib/dates';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useHistoryFilter, type RoleChoice } from '@/lib/trips/useHistoryFilter';
import { UserFilter } from './UserFilter';

const ROLE_OPTIONS: { value: RoleChoice; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'driver', label: 'Driver' },
  { value: 'rider', label: 'Rider' },
];

function getTripDate(trip: Trip) {
  return parseTripAt(trip.tripAt);
}

export function HistoryScreen() {
  const {
    filter,
    isFiltered,
    clearFilter,
    searchText,
    searchError,
    setSearchText,
    role,
    setRole,
    setUserId,
  } = useHistoryFilter();
  const { trips, isPartial, error, pagination } = useTripHistory(filter);
  const format = useLedgerFormat();
  const { ledger } = useLedger();

  function renderStatus() {
    if (!trips) return error ? <LoadError error={error} /> : <SkeletonRows rowCount={6} />;
    if (trips.length > 0) return null;
    return isFiltered ? (
      <EmptyState
        compact
        title="No laps match"
        message="Try another place, role or player."
        action={{ label: 'Clear filters', onPress: clearFilter }}
      />
    ) : (
      <EmptyState
        title="No laps yet"
        message="Every lap you drive or ride shows up here."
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
          label="Search by place"
          placeholder="Search by place"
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
      <MonthList
        items={trips ?? []}
        getKey={(trip) => trip.id}
        getDate={getTripDate}
        renderRow={(trip) => (
          <TripRow
            trip={trip}
            format={format}
            caption={ledger?.groups.find(({ id }) => id === trip.groupId)?.name}
          />
        )}
        pagination={pagination}
        status={renderStatus()}
        header={
          <>
            <SegmentedControl
              label="Your role"
              options={ROLE_OPTIONS}
              value={role}
              onChange={setRole}
            />
            <UserFilter userId={filter.userId} onChange={setUserId} />
            {isPartial ? (
              <Notice
                kind="warning"
                icon="cloud-off-outline"
                message="Only the recent laps saved on this phone were searched. Older ones need a connection."
              />
            ) : (
              trips && <ConnectionNotice />
            )}
          </>
        }
      />
    </Screen>
  );
}
