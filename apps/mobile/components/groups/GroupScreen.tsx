import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/lib/theme/tokens';
import { GroupContent } from './GroupContent';
import { GroupLoader } from './GroupLoader';
import { GroupMenu } from './GroupMenu';
import { GroupTitle } from './GroupTitle';
import { openTripForm } from './navigation';
import { ShareGroupButton } from './share/ShareGroupButton';

function EntryButtons({ groupId }: { groupId: string }) {
  const isStacked = useIsLargeText();
  const buttonStyle = !isStacked && styles.button;
  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      <Button
        variant="outline"
        label="Add cost"
        style={buttonStyle}
        onPress={() => router.push({ pathname: '/expenses/new', params: { groupId } })}
      />
      <Button label="Log lap" style={buttonStyle} onPress={() => openTripForm(groupId)} />
    </View>
  );
}

export function GroupScreen() {
  return (
    <GroupLoader>
      {(group) => (
        <Screen
          scroll={false}
          title={<GroupTitle name={group.name} />}
          actions={
            <>
              <ShareGroupButton group={group} />
              <GroupMenu group={group} />
            </>
          }
          footer={<EntryButtons groupId={group.id} />}
        >
          <GroupContent group={group} />
        </Screen>
      )}
    </GroupLoader>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1 },
});
