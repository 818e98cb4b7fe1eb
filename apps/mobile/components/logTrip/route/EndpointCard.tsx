import { View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';
import { swapEndpoints } from '@/lib/tripForm/routeChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { ENDPOINT_TEXT, type EndpointName } from './endpointText';

interface EndpointCardProps {
  form: TripForm;
  onSearch: (name: EndpointName) => void;
}

export function EndpointCard({ form, onSearch }: EndpointCardProps) {
  const styles = useStyles();
  const { origin, destination } = form.values;

  function renderEndpoint(name: EndpointName) {
    const { label } = form.values[name];
    const { title, placeholder } = ENDPOINT_TEXT[name];
    return (
      <Touchable
        aria-label={`${title}: ${label || placeholder}`}
        onPress={() => onSearch(name)}
        style={styles.endpoint}
      >
        <View style={[styles.marker, styles[name]]} />
        <BodyText
          bold={label !== ''}
          tone={label ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.fill}
        >
          {label || placeholder}
        </BodyText>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.fill}>
        {renderEndpoint('origin')}
        <Divider />
        {renderEndpoint('destination')}
      </View>
      <IconButton
        icon="swap-vertical"
        label="Swap start and destination"
        disabled={!origin.label && !destination.label}
        onPress={() => form.updateValues(swapEndpoints)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  endpoint: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: 11, height: 11 },
  origin: { borderWidth: 2, borderColor: colors.secondary },
  destination: { backgroundColor: colors.primary },
}));
