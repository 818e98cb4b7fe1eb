import { LIMITS, normalizeSearchText, parseOptionalText } from '@pitsplit/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import type { Coordinates } from '@/lib/platform/adapters';
import { useAccount } from '@/lib/session/AccountContext';
import { spacing } from '@/lib/theme/tokens';
import {
  describeLookupError,
  MIN_SEARCH_LENGTH,
  useLocationSearch,
} from '@/lib/tripForm/geoQueries';
import { addRecentLocation } from '@/lib/tripForm/storage';
import { useRecentLocations } from '@/lib/tripForm/storedQueries';
import { EMPTY_ENDPOINT, type Endpoint } from '@/lib/tripForm/values';
import { MAP_CREDIT } from './endpointText';

interface LocationSearchProps {
  current: Endpoint;
  near: Coordinates | null;
  onSelect: (endpoint: Endpoint) => void;
}

export function LocationSearch({ current, near, onSelect }: LocationSearchProps) {
  const account = useAccount();
  const [text, setText] = useState('');
  const { locations, error, isSearching, refetch } = useLocationSearch(text, near);
  const typedLabel = parseOptionalText(text, LIMITS.searchQueryLength);
  const recentLocations = (useRecentLocations().data ?? []).filter(({ label }) =>
    normalizeSearchText(label).includes(normalizeSearchText(text.trim())),
  );
  const results = (locations ?? [])
    .map(({ label, lat, lng }) => ({ label, coordinates: { lat, lng } }))
    .filter(
      (result) =>
        !recentLocations.some((recent) => JSON.stringify(recent) === JSON.stringify(result)),
    );

  function selectLocation(endpoint: Endpoint) {
    void addRecentLocation(account, endpoint).catch(console.error);
    onSelect(endpoint);
  }

  function renderLocations(title: string, icon: IconName, endpoints: Endpoint[]) {
    if (endpoints.length === 0) return null;
    return (
      <Section title={title}>
        <ListGroup>
          {endpoints.map((endpoint, index) => (
            <ListRow
              key={index}
              icon={icon}
              title={endpoint.label}
              onPress={() => selectLocation(endpoint)}
            />
          ))}
        </ListGroup>
      </Section>
    );
  }

  return (
    <View style={styles.content}>
      <TextField
        label="Search for a place"
        hideLabel
        placeholder="Town, address or venue"
        icon="magnify"
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        error={typedLabel.ok ? undefined : typedLabel.message}
        hint={
          text.trim().length < MIN_SEARCH_LENGTH
            ? `Type ${MIN_SEARCH_LENGTH} or more letters to search.`
            : MAP_CREDIT
        }
      />
      {renderLocations('Recent', 'history', recentLocations)}
      {isSearching && <SkeletonRows rowCount={2} />}
      {renderLocations('Places', 'map-marker-outline', results)}
      {locations?.length === 0 && (
        <BodyText tone="muted">No places match. Check the spelling.</BodyText>
      )}
      {error && (
        <Notice
          kind="warning"
          message={describeLookupError(error)}
          actions={[{ label: 'Try again', onPress: () => void refetch() }]}
        />
      )}
      {typedLabel.ok && typedLabel.value !== '' && (
        <ListGroup>
          <ListRow
            icon="pencil-outline"
            title={`Use “${typedLabel.value}”`}
            subtitle="As a name only. You type the distance."
            onPress={() => selectLocation({ label: typedLabel.value, coordinates: null })}
          />
        </ListGroup>
      )}
      {text === '' && current.label !== '' && (
        <ListGroup>
          <ListRow
            icon="close"
            iconTone="muted"
            title={`Clear “${current.label}”`}
            onPress={() => onSelect(EMPTY_ENDPOINT)}
          />
        </ListGroup>
      )}
    </View>
  );
}

// The minimum height keeps the sheet from jumping as results arrive.
const styles = StyleSheet.create({ content: { minHeight: 360, gap: spacing.lg } });
