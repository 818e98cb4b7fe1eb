import { View } from 'react-native';
import { FigureColumns } from '@/components/arcade/FigureColumns';
import { PixelScene } from '@/components/arcade/PixelScene';
import { SyncTag } from '@/components/sync/SyncTag';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { describeOwnNet, getGroupSyncState } from '@/lib/groups/describeGroup';
import { GROUP_KINDS } from '@/lib/groups/groupKinds';
import { getBalanceTone } from '@/lib/ledger/balances';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';

const SHORT_SCENE_HEIGHT = 80;

interface GroupHeroProps {
  group: ProjectedGroup;
  formatAmount: MoneyFormatter;
}

export function GroupHero({ group, formatAmount }: GroupHeroProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  const { currency, totalCents, netCents } = group;

  return (
    <Card glow flush>
      {!isLargeText && (
        <PixelScene
          name={GROUP_KINDS[group.fuelSource].scene}
          height={isShortWindow ? SHORT_SCENE_HEIGHT : undefined}
        />
      )}
      <View style={[styles.tags, !isLargeText && styles.overScene]}>
        {group.isArchived && <Tag label="ARCHIVED" tone="muted" />}
        <SyncTag state={getGroupSyncState(group)} />
      </View>
      <FigureColumns
        formatAmount={formatAmount}
        columns={[
          {
            label: 'Total cost',
            tone: 'highlight',
            amounts: [{ currency, cents: totalCents }],
            testID: 'group-total',
          },
          {
            label: describeOwnNet(netCents),
            tone: getBalanceTone(netCents),
            amounts: [{ currency, cents: Math.abs(netCents) }],
            testID: 'group-net',
          },
        ]}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tags: { top: spacing.sm, left: spacing.md, flexDirection: 'row' },
  overScene: { position: 'absolute', backgroundColor: colors.background },
}));
