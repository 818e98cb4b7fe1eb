import { StyleSheet } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { QrCode } from '@/components/ui/QrCode';
import { useInviteLink } from '@/lib/invite/useInviteLink';
import { spacing } from '@/lib/theme/tokens';

interface InviteQrCardProps {
  code: string;
  caption?: string;
}

export function InviteQrCard({
  code,
  caption = 'Anyone can scan this with their phone’s camera.',
}: InviteQrCardProps) {
  return (
    <Card glow style={styles.card}>
      <QrCode value={useInviteLink(code)} label="QR code of the invite" />
      <BodyText size={13} tone="muted" align="center">
        {caption}
      </BodyText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
