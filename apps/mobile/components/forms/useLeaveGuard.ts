import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { navigateBack } from '@/components/ui/navigateBack';

/**
 * Asks before the screen of a dirty form closes, by the back button, Android's back button or the
 * iOS swipe. `dialogProps` suit `DiscardChangesDialog`. `leaveScreen` goes back without asking.
 */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isLeaving, ({ data }) => setBlockedAction(data.action));
  // Leaves in an effect, after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isLeaving) navigateBack();
  }, [isLeaving]);

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    isLeaving,
    leaveScreen: () => setIsLeaving(true),
    dialogProps: {
      visible: blockedAction !== null,
      onDiscard: discardChanges,
      onKeep: () => setBlockedAction(null),
    },
  };
}
