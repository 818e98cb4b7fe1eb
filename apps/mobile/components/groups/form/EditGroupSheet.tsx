import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { describeRequestError } from '@/lib/api/errorMessages';
import { hasEntries } from '@/lib/groups/describeGroup';
import { groupFormSchema, type GroupFormValues } from '@/lib/groups/groupForm';
import { GROUP_KINDS } from '@/lib/groups/groupKinds';
import { playErrorHaptic } from '@/lib/haptics';
import { useGroupRequests } from '@/lib/queries/groupRequests';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { GroupNameField, GroupSettingsFields } from './GroupFields';

interface EditGroupSheetProps {
  group: ProjectedGroup;
  onDismissed: () => void;
}

/** Opens when mounted. */
export function EditGroupSheet({ group, onDismissed }: EditGroupSheetProps) {
  const { name, currency, fuelSource } = group;
  const { updateGroup } = useGroupRequests(group.id);
  const [isOpen, setIsOpen] = useState(true);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name, currency, fuelSource },
  });
  const isFixed = hasEntries(group);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: GroupFormValues) => updateGroup(isFixed ? { name: values.name } : values),
    onSuccess: () => setIsOpen(false),
  });

  return (
    <FormSheet
      visible={isOpen}
      isDirty={formState.isDirty}
      title={isFixed ? 'Rename group' : 'Edit group'}
      onClose={() => setIsOpen(false)}
      onDismissed={onDismissed}
      footer={
        <>
          {error && <Notice kind="error" message={describeRequestError(error)} />}
          <Button
            label="Save"
            loading={isPending}
            onPress={handleSubmit((values) => mutate(values), playErrorHaptic)}
          />
        </>
      }
    >
      <GroupNameField control={control} />
      {isFixed ? (
        <Notice
          icon="lock-outline"
          title={`${GROUP_KINDS[fuelSource].label} in ${currency}`}
          message={`${GROUP_KINDS[fuelSource].description} This is fixed from the first entry.`}
        />
      ) : (
        <GroupSettingsFields control={control} />
      )}
    </FormSheet>
  );
}
