import { Tabs } from 'expo-router/js-tabs';
import { useOpenPendingInvite } from '@/components/friends/useOpenPendingInvite';
import { TabBar } from '@/components/ui/TabBar';

export function TabsLayout() {
  useOpenPendingInvite();
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="log" />
      <Tabs.Screen name="leaderboard" />
      <Tabs.Screen name="garage" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
