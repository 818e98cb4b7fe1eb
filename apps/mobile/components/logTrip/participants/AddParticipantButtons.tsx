import { useState } from 'react';
import { View } from 'react-native';
import { AddFriendSheet } from '@/components/friends/AddFriendSheet';
import { GuestSheet } from '@/components/friends/GuestSheet';
import { Chip } from '@/components/ui/Chip';
import { useParticipantRequest } from '@/lib/tripForm/useParticipantRequest';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { chipStyles } from './ParticipantChips';

/** Adds a friend or a guest, who in a group joins it, and puts them on the trip once they are listed. */
export function AddParticipantButtons({ form }: { form: TripForm }) {
  const [openSheet, setOpenSheet] = useState<'friend' | 'guest' | null>(null);
  const [addedUserId, setAddedUserId] = useState<string>();
  useParticipantRequest(form, addedUserId);

  const { groupId } = form.values;
  const closeSheet = () => setOpenSheet(null);
  return (
    <View style={chipStyles.row}>
      {groupId === null && (
        <Chip icon="account-plus" label="Add a friend" onPress={() => setOpenSheet('friend')} />
      )}
      <Chip icon="account-plus-outline" label="Add a guest" onPress={() => setOpenSheet('guest')} />
      <AddFriendSheet
        visible={openSheet === 'friend'}
        onClose={closeSheet}
        onAdded={({ id }) => setAddedUserId(id)}
      />
      <GuestSheet
        visible={openSheet === 'guest'}
        groupId={groupId ?? undefined}
        onClose={closeSheet}
        onSaved={({ id }) => setAddedUserId(id)}
      />
    </View>
  );
}
