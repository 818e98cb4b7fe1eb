import { router } from 'expo-router';
import { ListRow } from '@/components/ui/ListRow';

export function CatchUpRow({ groupId }: { groupId: string }) {
  return (
    <ListRow
      chevron
      icon="calendar-multiple-check"
      iconTone="highlight"
      title="Catch up"
      subtitle="Log the days you missed in one go"
      onPress={() => router.push({ pathname: '/catch-up', params: { groupId } })}
    />
  );
}
