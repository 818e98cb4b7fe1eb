import { StyleSheet } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { QrCode } from '@/components/ui/QrCode';
import { useProfile } from '@/lib/queries/profile';
import { buildInviteLink } from '@/lib/invite/inviteLink';
import { spacing } from '@/lib/theme/tokens';

export function InviteQrCard() {
  const code = useProfile().data?.inviteCode;
  if (!code) return null;
  return (
    <Card glow style={styles.card}>
      <QrCode value={buildInviteLink(code)} label="QR code of your invite" />
      <BodyText size={13} tone="muted" align="center">
        A friend with PitSplit can scan this with their phone’s camera.
      </BodyText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
