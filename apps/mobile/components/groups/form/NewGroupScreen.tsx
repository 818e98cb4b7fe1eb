import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/toast';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { formatCount } from '@/lib/formatCount';
import { groupFormSchema, type GroupFormValues } from '@/lib/groups/groupForm';
import { createGroupGuest, type MemberCandidate } from '@/lib/groups/memberSelection';
import { findCreationRestriction } from '@/lib/groups/restrictions';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { useLedger } from '@/lib/queries/ledger';
import { usePreferences, useProfile } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { createGroup } from '@/lib/sync/resources/groups';
import { MemberPicker } from '../members/MemberPicker';
import { GroupNameField, GroupSettingsFields } from './GroupFields';

export function NewGroupScreen() {
  const account = useAccount();
  const { data: profile } = useProfile();
  const restriction = findCreationRestriction(useLedger().ledger?.groups ?? []);
  const [selection, setSelection] = useState<MemberCandidate[]>([]);
  const { control, handleSubmit, formState } = useForm<GroupFormValues>({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: '', currency: usePreferences().currency, fuelSource: 'receipts' },
  });

  async function saveGroup(values: GroupFormValues): Promise<string> {
    const self = { id: account.userId, displayName: profile?.displayName ?? '' };
    const friends = selection.filter(({ type }) => type === 'friend');
    const { id } = await createGroup(account, { ...values, self, friends });
    // The group exists from here on, so a second submission would duplicate it.
    try {
      for (const guest of selection.filter(({ type }) => type !== 'friend')) {
        await createGroupGuest(account, id, guest);
      }
    } catch {
      showToast({ kind: 'error', message: `Some guests weren’t added. ${STORAGE_ERROR_MESSAGE}` });
    }
    return id;
  }

  const creation = useMutation({ mutationFn: saveGroup, onSuccess: playSuccessHaptic });
  const groupId = creation.data;
  const { dialogProps } = useLeaveGuard(!groupId && (formState.isDirty || selection.length > 0));
  // Navigation waits for the render that lifts the guard above.
  useEffect(() => {
    if (groupId) router.replace(`/groups/${groupId}`);
  }, [groupId]);

  return (
    <Screen
      title="New group"
      footer={
        <>
          {restriction && creation.isIdle && <Notice kind="warning" message={restriction} />}
          {creation.isError && <Notice kind="error" message={STORAGE_ERROR_MESSAGE} />}
          <Button
            label="Create group"
            disabled={restriction !== null}
            loading={creation.isPending || creation.isSuccess}
            onPress={handleSubmit((values) => creation.mutate(values), playErrorHaptic)}
          />
        </>
      }
    >
      <GroupNameField control={control} />
      <GroupSettingsFields control={control} />
      <Section title="Who’s in" detail={formatCount(selection.length + 1, 'person', 'people')}>
        <MemberPicker members={[]} value={selection} onChange={setSelection} />
        <BodyText size={13} tone="muted">
          Everyone else joins with one code, which you get next.
        </BodyText>
      </Section>
      <DiscardChangesDialog {...dialogProps} />
    </Screen>
  );
}
