import { useState } from 'react';
import { Section } from '@/components/ui/Section';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { JoinCodePanel } from './JoinCodePanel';
import { JoinCodeSheet } from './JoinCodeSheet';

export function JoinCodeSection({ group }: { group: ProjectedGroup }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const action = { label: 'Show QR', onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <Section title="Invite with this code" action={group.joinCode ? action : undefined}>
        <JoinCodePanel group={group} />
      </Section>
      <JoinCodeSheet visible={isSheetOpen} group={group} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
