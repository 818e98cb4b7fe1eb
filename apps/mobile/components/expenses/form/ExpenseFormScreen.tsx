import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { ConversionField } from '@/components/conversion/ConversionField';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { useQueuedWrite } from '@/components/logTrip/useQueuedWrite';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import type { Expense } from '@/lib/api/generated';
import { toTripAt } from '@/lib/dates';
import { isCarpoolFillUp } from '@/lib/expenses/formValues';
import { describeUnassigned } from '@/lib/expenses/parseExpenseForm';
import { findFormerMemberRestriction } from '@/lib/expenses/restrictions';
import type { ExpenseForm } from '@/lib/expenses/useExpenseForm';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { buildExpense, type ExpenseDraft } from '@/lib/sync/resources/expenses';
import { ExpenseEffectList } from '../ExpenseEffectList';
import { AmountCard } from './AmountCard';
import { FillUpPaymentButton, FillUpPaymentNotice } from './FillUpPayment';
import { KindField } from './KindField';
import { PayerField } from './PayerField';
import { SplitSection } from './SplitSection';

interface ExpenseFormScreenProps {
  title: string;
  form: ExpenseForm;
  /** The version that the group counts, which saving replaces. */
  savedExpense?: Expense;
  notice?: ReactNode;
  saveLabel: string;
  /** Queues the write. The screen closes once it resolves. */
  onSave: (draft: ExpenseDraft) => Promise<void>;
}

export function ExpenseFormScreen(props: ExpenseFormScreenProps) {
  const { title, form, savedExpense, notice, saveLabel, onSave } = props;
  const { group, values, parsed, errors } = form;
  const format = useLedgerFormat();
  const { isLeaving, leaveScreen, dialogProps } = useLeaveGuard(form.isDirty);
  const { runWrite, isWriting } = useQueuedWrite();
  const amountRef = useRef<TextInput>(null);
  const conversionRef = useRef<TextInput>(null);
  const titleRef = useRef<TextInput>(null);

  const isPayment = isCarpoolFillUp(values, group);
  // The preview supplies only amounts and users, so it needs no id or times.
  const identity = { id: '', creatorId: format.viewerId, updatedAt: '', changedAt: null };
  const preview =
    parsed.draft && buildExpense({ ...parsed.draft, spentAt: '' }, identity, savedExpense);
  const restriction =
    preview &&
    findFormerMemberRestriction(
      { before: savedExpense, after: preview },
      group,
      format.getUserLabel,
    );

  function showErrors() {
    form.showErrors();
    if (parsed.errors.amount) amountRef.current?.focus();
    else if (parsed.errors.conversion) conversionRef.current?.focus();
    else if (parsed.errors.title) titleRef.current?.focus();
  }

  function saveExpense() {
    const { draft } = parsed;
    if (!draft || restriction) return showErrors();
    if (isLeaving) return;
    void runWrite(async () => {
      await onSave({ ...draft, spentAt: values.spentAt ?? toTripAt(new Date()) });
      leaveScreen();
    });
  }

  // The split can be a long list, so its status stays in view above the button.
  function renderSplitStatus() {
    const error = errors.split ?? restriction;
    if (error) return <FieldError message={error} />;
    if (parsed.unassignedCents === undefined) return null;
    return (
      <BodyText
        bold
        align="center"
        aria-live="polite"
        tone={parsed.unassignedCents === 0 ? 'success' : 'highlight'}
      >
        {describeUnassigned(parsed.unassignedCents, values.currency)}
      </BodyText>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        isPayment ? (
          <FillUpPaymentButton form={form} onInvalid={showErrors} onRecorded={leaveScreen} />
        ) : (
          <>
            {renderSplitStatus()}
            <Button
              label={saveLabel}
              loading={isWriting || form.tripStatus === 'loading'}
              onPress={saveExpense}
            />
          </>
        )
      }
    >
      {!isLeaving && notice}
      <AmountCard form={form} autoFocus={values.amountText === ''} inputRef={amountRef} />
      {parsed.conversionContext && (
        <ConversionField
          ref={conversionRef}
          values={values.conversion}
          context={parsed.conversionContext}
          error={errors.conversion}
          onChange={(conversion) => form.setValues({ conversion })}
        />
      )}
      <KindField
        value={values.kind}
        offersFuel={group.fuelSource === 'receipts' || !savedExpense}
        onChange={(kind) => form.setValues({ kind })}
      />
      {isPayment ? (
        <FillUpPaymentNotice />
      ) : (
        <TextField
          ref={titleRef}
          hideLabel
          label="Title"
          placeholder="Title (optional)"
          icon="note-text-outline"
          returnKeyType="done"
          value={values.title}
          error={errors.title}
          onChangeText={(text) => form.setValues({ title: text })}
        />
      )}
      <PayerField
        label={values.isRefund && !isPayment ? 'Refunded to' : 'Paid by'}
        users={form.users}
        value={values.payerId}
        format={format}
        onChange={(payerId) => form.setValues({ payerId })}
      />
      {!isPayment && <SplitSection form={form} format={format} />}
      {savedExpense && preview && form.isDirty && !isLeaving && (
        <Section title="What saving changes">
          <ExpenseEffectList group={group} before={savedExpense} after={preview} />
        </Section>
      )}
      <DiscardChangesDialog {...dialogProps} />
    </Screen>
  );
}
