import { useState } from 'react';
import type { Expense, KnownUser } from '@/lib/api/generated';
import { listActiveMembers, sortUsersByName } from '@/lib/groups/members';
import { useGroupDefaults, useGroupEntries } from '@/lib/queries/groups';
import { useAccount } from '@/lib/session/AccountContext';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import {
  createEditValues,
  createNewValues,
  getSplitMode,
  type ExpenseFormValues,
} from './formValues';
import { parseExpenseForm, type ExpenseFormErrors } from './parseExpenseForm';
import { listShareAmounts } from './shares';
import { buildTripSelection, findTripsSinceFillUp } from './tripSelection';
import { useTimelineLoading } from './useTimelineLoading';

export type ExpenseForm = ReturnType<typeof useExpenseForm>;

const NO_ERRORS: ExpenseFormErrors = {};

/**
 * The viewer first, then by name. A member who goes while the form is open stays listed, so that
 * their part never moves unseen. A deleted account is listed only if `expense` names it.
 */
function useListedUsers(group: ProjectedGroup, viewerId: string, expense?: Expense): KnownUser[] {
  const members = listActiveMembers(group)
    .filter(({ kind }) => kind !== 'deleted')
    .map(({ user, kind }) => ({ ...user, kind }));
  const [seenMembers, setSeenMembers] = useState(members);
  const newMembers = members.filter(({ id }) => !seenMembers.some((user) => user.id === id));
  if (newMembers.length > 0) setSeenMembers([...seenMembers, ...newMembers]);

  const users = [...seenMembers, ...(expense?.users ?? []), ...members];
  return sortUsersByName([...new Map(users.map((user) => [user.id, user])).values()], viewerId);
}

/**
 * The state of the form. It starts from `initialExpense`, or empty without it. `declinedUserIds`
 * are the expense's current ones, which outlive an edit.
 */
export function useExpenseForm(
  group: ProjectedGroup,
  initialExpense?: Expense,
  declinedUserIds: readonly string[] = [],
) {
  const { userId: viewerId } = useAccount();
  const createValues = (expense?: Expense) =>
    expense ? createEditValues(expense, group) : createNewValues(group, viewerId);
  const [baseExpense, setBaseExpense] = useState(initialExpense);
  const [initialValues, setInitialValues] = useState(() => createValues(initialExpense));
  const [values, setAllValues] = useState(initialValues);
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  const splitMode = getSplitMode(values, group);
  const timeline = useGroupEntries(group.id);
  const searchScope = { expenseId: baseExpense?.id, spentAt: values.spentAt };
  const defaultTrips = findTripsSinceFillUp(timeline.knownItems, searchScope);
  const usesDefaultTrips = splitMode === 'distance' && values.tripSelection === null;
  const timelineStatus = useTimelineLoading(
    timeline,
    usesDefaultTrips && defaultTrips.boundary === 'timelineEnd',
  );

  const { rates, drivers } = useGroupDefaults(group.id);
  const users = useListedUsers(group, viewerId, baseExpense);
  const tripSelection = values.tripSelection ?? buildTripSelection(defaultTrips.trips);
  const context = { group, users, rates, tripSelection, previous: baseExpense };
  const parsed = parseExpenseForm(values, context);

  function restartFrom(expense: Expense) {
    const nextValues = createValues(expense);
    setBaseExpense(expense);
    setInitialValues(nextValues);
    setAllValues(nextValues);
    setAreErrorsShown(false);
  }

  return {
    group,
    users,
    drivers,
    values,
    splitMode,
    parsed,
    declinedUserIds,
    shareAmounts: listShareAmounts(parsed.shares, { creatorId: viewerId, declinedUserIds }),
    timeline,
    searchScope,
    tripSelection,
    /** Null when the user has chosen other trips. */
    defaultTrips: usesDefaultTrips ? defaultTrips : null,
    tripStatus: usesDefaultTrips ? timelineStatus : 'complete',
    errors: areErrorsShown ? parsed.errors : NO_ERRORS,
    isDirty: JSON.stringify(values) !== JSON.stringify(initialValues),
    setValues: (changes: Partial<ExpenseFormValues>) =>
      setAllValues((current) => ({ ...current, ...changes })),
    showErrors: () => setAreErrorsShown(true),
    restartFrom,
  };
}
