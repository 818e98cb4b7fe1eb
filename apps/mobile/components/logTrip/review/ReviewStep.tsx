import { ConversionField } from '@/components/conversion/ConversionField';
import { BalanceEffectList } from '@/components/trips/BalanceEffectList';
import { CostBreakdown } from '@/components/trips/CostBreakdown';
import { ParticipantList } from '@/components/trips/ParticipantList';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Trip } from '@/lib/api/generated';
import { listDroppedParticipants } from '@/lib/tripForm/candidates';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { GroupSuggestion } from '../group/GroupSuggestion';
import { RemovalNotice } from '../RemovalNotice';
import { VehicleOffer } from '../vehicle/VehicleOffer';
import { ShareChangeList } from './ShareChangeList';
import { StepLines } from './StepLines';
import { TotalCard } from './TotalCard';
import { TripOptionChips } from './TripOptionChips';
import { TripSettings } from './TripSettings';
import { UsualTripOption } from './UsualTripOption';

export function ReviewStep({ form, trip }: { form: TripForm; trip: Trip }) {
  const { previousTrip, editedTrip } = form.context;
  const { conversionContext } = form.parsed;
  const reviseParticipants = () => form.reviseStep('participants');
  return (
    <>
      <RemovalNotice form={form} removal="participant" />
      <RemovalNotice form={form} removal="span" />
      <RemovalNotice form={form} removal="amounts" />
      {form.stepProblems
        .filter(({ field }) => field === 'participants')
        .map(({ message }, index) => (
          <Notice key={index} kind="error" message={message} />
        ))}
      {editedTrip && listDroppedParticipants(form.context).length > 0 && (
        <ShareChangeList before={editedTrip} after={trip} context={form.context} />
      )}
      <GroupSuggestion form={form} />
      <VehicleOffer form={form} />
      <TotalCard trip={trip} context={form.context} />
      {conversionContext && (
        <ConversionField
          values={form.values.conversion}
          context={conversionContext}
          error={form.getError('conversion')}
          onChange={(conversion) => form.setValues({ conversion })}
        />
      )}
      <StepLines form={form} trip={trip} />
      <TripOptionChips form={form} trip={trip} />
      {previousTrip && (
        <Section title="Effect on balances">
          <BalanceEffectList before={previousTrip} after={trip} />
        </Section>
      )}
      <Section
        title="Crew"
        action={{
          label: 'Change',
          accessibilityLabel: 'Change the crew',
          onPress: reviseParticipants,
        }}
      >
        <ParticipantList
          trip={trip}
          figure={previousTrip ? 'share' : 'net'}
          onSelectUser={reviseParticipants}
        />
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
