import { useState } from 'react';
import { useImageSharing } from '@/components/sharing/useImageSharing';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { MonthSummary } from '@/lib/months/summarizeMonth';
import { RecapCard } from './RecapCard';

const DEFAULT_CARD_SIZE = { width: 360, height: 520 };

/** The header button, and the sheet that previews the recap and sends it. */
export function ShareRecapButton(props: { summary: MonthSummary; format: LedgerFormat }) {
  const [isOpen, setIsOpen] = useState(false);
  const { shareImage, isSharing, captureProps } = useImageSharing(
    `pitsplit-${props.summary.figures.month}.png`,
    DEFAULT_CARD_SIZE,
  );

  return (
    <>
      <IconButton icon="share-variant" label="Share recap" onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title="Share recap"
        onClose={() => setIsOpen(false)}
        footer={<Button label="Share image" loading={isSharing} onPress={shareImage} />}
      >
        <RecapCard {...captureProps} {...props} />
      </Sheet>
    </>
  );
}
