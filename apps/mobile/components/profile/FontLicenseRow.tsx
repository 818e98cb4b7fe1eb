import { useState } from 'react';
import { BodyText } from '@/components/ui/BodyText';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { BundledFont } from '@/lib/profile/attributions';

export function FontLicenseRow({ font }: { font: BundledFont }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        chevron
        title={font.name}
        subtitle={font.licenseName}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={font.name} onClose={() => setIsOpen(false)}>
        <BodyText>{font.notice}</BodyText>
        {font.licenseParagraphs.map((paragraph) => (
          <BodyText key={paragraph} size={13} tone="muted">
            {paragraph}
          </BodyText>
        ))}
      </Sheet>
    </>
  );
}
