import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import type { WriteFormat } from '@/lib/sync/resources/resource';
import type { TrackedWrite } from '@/lib/sync/projection/trackWrites';
import { spacing } from '@/lib/theme/tokens';
import { WriteResolutionNotice } from './WriteResolutionNotice';
import { WriteRow } from './WriteRow';

interface UnsentWriteCardProps {
  write: TrackedWrite;
  format: WriteFormat;
}

export function UnsentWriteCard({ write, format }: UnsentWriteCardProps) {
  return (
    <Card flush testID="unsent-write">
      <WriteRow write={write} format={format} />
      {write.state === 'failed' && (
        <View style={styles.detail}>
          <WriteResolutionNotice write={write} />
        </View>
      )}
      {write.state === 'blocked' && (
        <BodyText size={13} tone="muted" style={styles.detail}>
          Not counted yet. It waits for a failed change that it builds on.
        </BodyText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ detail: { padding: spacing.md, paddingTop: 0 } });
