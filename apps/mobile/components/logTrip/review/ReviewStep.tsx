import { BalanceEffectList } from '@/components/trips/BalanceEffectList';
import { CostBreakdown } from '@/components/trips/CostBreakdown';
import { ParticipantList } from '@/components/trips/ParticipantList';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Trip } from '@/lib/api/generated';
import { listDroppedParticipants } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { RemovalNotice } from '../RemovalNotice';
import { ShareChangeList } from './ShareChangeList';
import { TotalCard } from './TotalCard';
import { TripSettings } from './TripSettings';
import { UsualTripOption } from './UsualTripOption';

export function ReviewStep({ form, trip }: { form: TripForm; trip: Trip }) {
  const { previousTrip, editedTrip } = form.context;
  return (
    <>
      <RemovalNotice form={form} removal="participant" />
      {form.stepProblems
        .filter(({ field }) => field === 'participants')
        .map(({ message }, index) => (
          <Notice key={index} kind="error" message={message} />
        ))}
      {editedTrip && listDroppedParticipants(form.context).length > 0 && (
        <ShareChangeList before={editedTrip} after={trip} context={form.context} />
      )}
      <TotalCard trip={trip} />
      {previousTrip && (
        <Section title="Effect on balances">
          <BalanceEffectList before={previousTrip} after={trip} />
        </Section>
      )}
      <Section title="Crew">
        <ParticipantList trip={trip} figure={previousTrip ? 'share' : 'net'} />
      </Section>
      <TripSettings form={form} trip={trip} />
      <UsualTripOption form={form} trip={trip} />
      <Section title="How it adds up">
        <Card>
          <CostBreakdown trip={trip} />
        </Card>
      </Section>
    </>
  );
}
