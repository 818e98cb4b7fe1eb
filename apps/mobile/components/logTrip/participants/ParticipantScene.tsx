import { PixelScene } from '@/components/arcade/PixelScene';
import { SceneLabel } from '@/components/arcade/SceneLabel';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { Card } from '@/components/ui/Card';
import { PixelText } from '@/components/ui/PixelText';
import { listParticipants } from '@/lib/tripForm/candidates';
import type { TripForm } from '@/lib/tripForm/useTripForm';

/** The participants so far. Its height is fixed, so ticking a row never moves the rows. */
export function ParticipantScene({ form }: { form: TripForm }) {
  const participants = listParticipants(form.values, form.context);
  return (
    <Card glow flush>
      <PixelScene name="mountains" />
      <SceneLabel>
        <PixelText size={10}>{`${participants.length}P`}</PixelText>
        {participants.map(({ userId, kind }) => (
          <UserAvatar key={userId} userId={userId} kind={kind} size={18} />
        ))}
      </SceneLabel>
    </Card>
  );
}
