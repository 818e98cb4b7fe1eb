import { StyleSheet, View } from 'react-native';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { findNextDriver, hasEntries } from '@/lib/groups/describeGroup';
import { getObjectName } from '@/lib/groups/members';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';
import { CatchUpRow } from '../CatchUpRow';
import { JoinCodeSection } from '../members/JoinCodeSection';
import { MemberBars } from './MemberBars';
import { SuggestedPayments } from './SuggestedPayments';

interface BalancesTabProps {
  group: ProjectedGroup;
  format: LedgerFormat;
}

export function BalancesTab({ group, format }: BalancesTabProps) {
  const nextDriver = findNextDriver(group);
  return (
    <View style={styles.container}>
      {!hasEntries(group) && <JoinCodeSection group={group} />}
      {nextDriver && (
        <ListGroup>
          <ListRow
            icon="steering"
            iconTone="highlight"
            title={`Next to drive: ${getObjectName(nextDriver.user, format)}`}
            subtitle="The driver with the lowest balance"
            trailing={<UserAvatar userId={nextDriver.user.id} kind={nextDriver.kind} />}
          />
          <CatchUpRow groupId={group.id} />
        </ListGroup>
      )}
      <MemberBars group={group} format={format} />
      <SuggestedPayments group={group} format={format} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.lg, paddingTop: spacing.sm } });
