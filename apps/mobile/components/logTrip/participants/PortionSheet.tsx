import {
  formatDistance,
  getParticipantKm,
  getUserAmounts,
  LIMITS,
  listTripAmounts,
} from '@pitsplit/shared';
import { useState } from 'react';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { RadioChips } from '@/components/ui/RadioChips';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { NamedParticipant } from '@/lib/tripForm/candidates';
import { getCandidateName } from '@/lib/tripForm/context';
import { describeShareCount } from '@/lib/tripForm/describePortion';
import { parseRiddenKm } from '@/lib/tripForm/parseParticipants';
import { setShareCount } from '@/lib/tripForm/participantChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { PartialRideFields } from './PartialRideFields';

const SHARE_OPTIONS = Array.from({ length: LIMITS.maxShareCount + 1 }, (_, shareCount) => ({
  value: String(shareCount),
  label: shareCount === 0 ? 'Free' : `× ${shareCount}`,
}));

interface PortionSheetProps {
  form: TripForm;
  participant: NamedParticipant;
  onDismissed: () => void;
}

/** The participant's distance, shares and amount, as they change. */
function PortionSummary({ form, userId }: { form: TripForm; userId: string }) {
  const formatAmount = useMoneyFormatter();
  const { trip } = form.parsed;
  const split = trip?.participants.find((participant) => participant.userId === userId);
  if (!trip || !split) return null;
  const distance = formatDistance(getParticipantKm(trip, split), form.context.distanceUnit);
  const { shareCents } = getUserAmounts(listTripAmounts(trip), userId);
  const amount = trip.totalCost > 0 ? ` · ${formatAmount(shareCents, trip.currency)}` : '';
  return (
    <BodyText bold align="center" tone="highlight" aria-live="polite">
      {`${distance} · ${describeShareCount(split.shareCount)}${amount}`}
    </BodyText>
  );
}

/** Opens when mounted. Its changes apply at once. */
export function PortionSheet({ form, participant, onDismissed }: PortionSheetProps) {
  const { userId, isDriver, partialRide, shareCount } = participant;
  const [isVisible, setIsVisible] = useState(true);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const riddenKm = parseRiddenKm(partialRide, form.values, form.parsed.oneWayKm ?? 0);

  return (
    <Sheet
      visible={isVisible}
      title={getCandidateName(participant, form.context)}
      onClose={() => setIsVisible(false)}
      onDismissed={onDismissed}
      footer={
        <>
          <PortionSummary form={form} userId={userId} />
          <Button
            label="Done"
            onPress={() => (riddenKm.ok ? setIsVisible(false) : setIsErrorShown(true))}
          />
        </>
      }
    >
      {!isDriver && (
        <PartialRideFields
          form={form}
          participant={participant}
          result={riddenKm}
          isErrorShown={isErrorShown}
        />
      )}
      <Section title="Shares">
        <RadioChips
          label="Shares"
          options={SHARE_OPTIONS}
          value={String(shareCount)}
          onChange={(value) =>
            form.updateValues((values) => setShareCount(values, userId, Number(value)))
          }
        />
        <BodyText size={13} tone="muted">
          Two shares also pay for a child or a partner who isn’t listed.
        </BodyText>
      </Section>
    </Sheet>
  );
}
