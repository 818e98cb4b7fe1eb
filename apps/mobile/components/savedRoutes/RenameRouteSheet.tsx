import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, parseName } from '@pitsplit/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { STORAGE_ERROR_MESSAGE } from '@/lib/api/errorMessages';
import { createParsedField } from '@/lib/forms/createParsedField';
import { useAccount } from '@/lib/session/AccountContext';
import { renameRoute, type StoredRoute } from '@/lib/sync/resources/routes';

const schema = z.object({
  name: createParsedField((text) => parseName(text, LIMITS.routeNameLength)),
});

interface RenameRouteSheetProps {
  route: StoredRoute;
  onDismissed: () => void;
}

/** Opens when mounted. */
export function RenameRouteSheet({ route, onDismissed }: RenameRouteSheetProps) {
  const account = useAccount();
  const [isVisible, setIsVisible] = useState(true);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: route.name },
    resolver: zodResolver(schema),
  });

  const submit = handleSubmit(async ({ name }) => {
    try {
      if (name !== route.name) await renameRoute(account, route, name);
      setIsVisible(false);
    } catch (error) {
      console.error(error);
      setError('name', { message: STORAGE_ERROR_MESSAGE });
    }
  });

  return (
    <FormSheet
      visible={isVisible}
      title="Rename route"
      isDirty={formState.isDirty}
      onClose={() => setIsVisible(false)}
      onDismissed={onDismissed}
      footer={<Button label="Save" loading={formState.isSubmitting} onPress={() => submit()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Route name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
