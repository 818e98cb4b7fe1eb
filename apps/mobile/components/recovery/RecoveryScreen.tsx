import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { RecoveryCodeField } from './RecoveryCodeField';
import { useRecoveryForm } from './useRecoveryForm';

export function RecoveryScreen() {
  const form = useRecoveryForm();
  return (
    <Screen
      title="Continue"
      footer={<Button label="Restore account" loading={form.isSubmitting} onPress={form.submit} />}
    >
      <EmptyState
        compact
        scene="garage"
        title="Load your game"
        message="Your friends, laps and balances come back on this phone."
      />
      <RecoveryCodeField form={form} />
    </Screen>
  );
}
