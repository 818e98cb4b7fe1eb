import { useState } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { PaymentDetailsSheet } from './PaymentDetailsSheet';

export function PaymentSection({ paymentDetails }: { paymentDetails: string | null }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title="Getting paid">
      <ListGroup>
        <ValueRow
          icon="bank-outline"
          label="How to pay me"
          subtitle={paymentDetails ?? 'Add a bank account or payment app'}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      <PaymentDetailsSheet
        visible={isEditing}
        savedDetails={paymentDetails ?? ''}
        onClose={() => setIsEditing(false)}
      />
    </Section>
  );
}
