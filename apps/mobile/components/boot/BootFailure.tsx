import { StyleSheet } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PixelText } from '@/components/ui/PixelText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { parseApiError } from '@/lib/api/apiError';
import { describeRequestError } from '@/lib/api/errorMessages';
import type { SessionState } from '@/lib/session/sessionStore';
import { spacing } from '@/lib/theme/tokens';

type SessionFailure = NonNullable<SessionState['failure']>;

function describeFailure({ source, error }: SessionFailure) {
  if (source === 'storage') {
    return {
      title: 'Can’t load your game',
      message:
        'PitSplit couldn’t use this phone’s storage. Unlock the phone or free up some space, then try again.',
    };
  }
  if (parseApiError(error))
    return { title: 'Server trouble', message: describeRequestError(error) };
  return {
    title: 'No connection',
    message: 'PitSplit needs a connection to set up your player. Check your signal and try again.',
  };
}

export function BootFailure({
  failure,
  onRetry,
}: {
  failure: SessionFailure;
  onRetry: () => void;
}) {
  const { title, message } = describeFailure(failure);
  useAnnouncement(message);
  return (
    <Card glow style={styles.card}>
      <PixelText role="heading" size={14} tone="highlight" align="center" glow>
        {title}
      </PixelText>
      <BodyText role="alert" tone="muted" align="center">
        {message}
      </BodyText>
      <Button label="Try again" onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'stretch', gap: spacing.md } });
