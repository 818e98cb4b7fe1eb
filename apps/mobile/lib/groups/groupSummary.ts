import { convertFromKm, createUserLabeler, formatDistance } from '@pitsplit/shared';
import type { GroupMember } from '@/lib/api/generated';
import { formatDateRange, parseTripAt } from '@/lib/dates';
import { formatCount } from '@/lib/formatCount';
import { buildReminder } from '@/lib/ledger/reminder';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { formatMemberCount } from './describeGroup';
import { listSuggestedPayments } from './payments';

/** A group's figures for other people to read, so the viewer appears by name. */
export function summarizeForSharing(group: ProjectedGroup, format: LedgerFormat) {
  const { currency, firstEntryAt, lastEntryAt, totalCents } = group;
  const getUserLabel = createUserLabeler(group.members.map(({ user }) => user));
  const distance = convertFromKm(group.totalKm, format.distanceUnit);
  const period =
    firstEntryAt && lastEntryAt
      ? formatDateRange(parseTripAt(firstEntryAt), parseTripAt(lastEntryAt))
      : null;

  return {
    subtitle: [period, formatMemberCount(group)].filter(Boolean).join(' · '),
    total: format.formatAmount(totalCents, currency),
    distance,
    costPerUnit:
      distance > 0 && totalCents > 0
        ? format.formatAmount(Math.round(totalCents / distance), currency)
        : null,
    payments: listSuggestedPayments(group).map(({ payer, payee, amountCents }) => ({
      payer,
      payee,
      payeeName: getUserLabel(payee.user),
      description: `${getUserLabel(payer.user)} pays ${getUserLabel(payee.user)}`,
      amount: format.formatAmount(amountCents, currency),
    })),
  };
}

type SharedPayment = ReturnType<typeof summarizeForSharing>['payments'][number];

function listPaymentDetails(payments: readonly SharedPayment[]): string[] {
  const lines = payments.flatMap(({ payee, payeeName }) =>
    payee.paymentDetails ? `How to pay ${payeeName}: ${payee.paymentDetails}` : [],
  );
  return [...new Set(lines)];
}

function joinParagraphs(paragraphs: readonly string[][]): string {
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** The summary as a chat message, with the creditors' payment details. */
export function buildSummaryText(group: ProjectedGroup, format: LedgerFormat): string {
  const { subtitle, total, payments } = summarizeForSharing(group, format);
  const distance = formatDistance(group.totalKm, format.distanceUnit, 0);
  const laps = group.tripCount > 0 ? ` · ${formatCount(group.tripCount, 'lap')} · ${distance}` : '';
  return joinParagraphs([
    [group.name, subtitle, `Total cost: ${total}${laps}`],
    payments.length > 0
      ? payments.map(({ description, amount }) => `${description} ${amount}`)
      : ['Everyone is all square.'],
    listPaymentDetails(payments),
    ['Split with PitSplit'],
  ]);
}

/** A message that asks `debtor` for each of their suggested payments. */
export function buildGroupReminderText(
  group: ProjectedGroup,
  debtor: GroupMember,
  format: LedgerFormat,
): string {
  const debts = summarizeForSharing(group, format)
    .payments.filter(({ payer }) => payer.user.id === debtor.user.id)
    .map(({ payee, payeeName, amount }) => ({
      amount,
      creditorName: payee.user.id === format.viewerId ? null : payeeName,
      paymentDetails: payee.paymentDetails,
    }));
  return buildReminder({ debtorName: debtor.user.displayName, debts, groupName: group.name });
}
