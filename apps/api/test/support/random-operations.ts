import { buildSettlement } from './fixtures';
import { buildGroupPayment } from './groups';
import { createHistory } from './history';
import { createRandom } from './random';
import { buildRandomExpense, buildRandomTrip, RANDOM_CURRENCIES } from './random-inputs';
import { createIdempotencyHeader } from './users';

/** The ledger that a writer claims to have seen, which skips the second-payment check. */
const LATEST_SEQUENCE = Number.MAX_SAFE_INTEGER;

/**
 * Random writes among `users`, who are friends and each have a `guest`. With `group`, of which they
 * and `group.guests` are members, also its entries, leaves and joins. `history` holds the outcome of
 * the requests that the API accepted, when they are sent one at a time.
 */
export function createOperationRunner(users, seed: number, group?) {
  const random = createRandom(seed);
  const { getInteger, isOneIn, pickOne, pickSome } = random;
  const history = createHistory();
  const formerIds = new Set();
  const findUser = (id) => users.find((user) => user.id === id);
  const pickMember = () => pickOne(users.filter(({ id }) => !formerIds.has(id)));

  /** Sends a write, sometimes twice with one key, and calls `onAccepted` if it succeeds. */
  async function sendWrite(user, method, url, body, onAccepted) {
    const headers = createIdempotencyHeader();
    const shouldRepeat = isOneIn(5);
    const response = await user.sendRequest(method, url, body, headers);
    if (response.status >= 300) return response;
    onAccepted();
    return shouldRepeat ? user.sendRequest(method, url, body, headers) : response;
  }

  /** A create may name a claimed guest, as one that was queued before the claim does. */
  const listNameableGuests = (guests, isEdit) =>
    guests.filter(({ id }) => !isEdit || !history.claimantIds.has(id));

  function pickGroupMembers(isEdit) {
    const members = [
      ...users.filter(({ id }) => !formerIds.has(id)),
      ...listNameableGuests(group.guests, isEdit),
    ];
    return [...new Set([pickOne(members), ...pickSome(members)])];
  }

  function buildTripInput(creator, isEdit) {
    if (group && isOneIn(2)) return buildRandomTrip(random, pickGroupMembers(isEdit), group);
    const friends = users.filter((user) => user !== creator);
    const guests = pickSome(listNameableGuests([creator.guest], isEdit));
    const others = new Set([pickOne([...friends, ...guests]), ...pickSome(friends), ...guests]);
    return buildRandomTrip(random, [creator, ...others]);
  }

  function buildExpenseInput(_creator, isEdit) {
    return buildRandomExpense(random, pickGroupMembers(isEdit)[0], pickGroupMembers(isEdit), group);
  }

  function listEntryOperations(path, entries, buildInput, saveEntry) {
    function createEntry() {
      const creator = pickMember();
      const input = buildInput(creator, false);
      return sendWrite(creator, 'POST', path, input, () => saveEntry(input, creator.id));
    }

    function changeEntry() {
      if (entries.size === 0) return createEntry();
      const { id, creatorId } = pickOne([...entries.values()]);
      const [creator, url] = [findUser(creatorId), `${path}/${id}`];
      if (isOneIn(3)) return sendWrite(creator, 'DELETE', url, undefined, () => entries.delete(id));
      const input = { ...buildInput(creator, true), id };
      return sendWrite(creator, 'PATCH', url, input, () => saveEntry(input, creatorId));
    }

    function toggleDecline() {
      const entry = pickOne([...entries.values()]);
      const candidates = entry?.participants.filter(({ userId }) => userId !== entry.creatorId);
      const user = pickOne((candidates ?? []).flatMap(({ userId }) => findUser(userId) ?? []));
      if (!user) return createEntry();
      const hasDeclined = entry.declinedUserIds.includes(user.id);
      const otherIds = entry.declinedUserIds.filter((id) => id !== user.id);
      const [method, url] = [hasDeclined ? 'DELETE' : 'POST', `${path}/${entry.id}/decline`];
      return sendWrite(user, method, url, undefined, () => {
        entry.declinedUserIds = hasDeclined ? otherIds : [...otherIds, user.id];
      });
    }
    return [createEntry, createEntry, changeEntry, toggleDecline];
  }

  function sendSettlement(recorder, settlement) {
    const input = { ...settlement, ledgerSequence: LATEST_SEQUENCE };
    return sendWrite(recorder, 'POST', '/settlements', input, () =>
      history.saveSettlement({ ...input, createdBy: recorder.id }),
    );
  }

  function createSettlement() {
    const recorder = pickOne(users);
    const creditor = pickOne([recorder, recorder, recorder.guest]);
    const debtor = pickOne([recorder.guest, ...users].filter((user) => user !== creditor));
    const currency = pickOne(RANDOM_CURRENCIES);
    return sendSettlement(
      recorder,
      buildSettlement(debtor, creditor, 1 + getInteger(100), { currency }),
    );
  }

  function createGroupPayment() {
    const recorder = pickMember();
    const payer = pickOne([recorder, ...group.guests]);
    const payee = pickOne([...users, ...group.guests].filter((user) => user !== payer));
    return sendSettlement(recorder, buildGroupPayment(group, payer, payee, 1 + getInteger(5000)));
  }

  function voidSettlement() {
    if (history.settlements.size === 0) return createSettlement();
    const { id, createdBy } = pickOne([...history.settlements.values()]);
    return sendWrite(findUser(createdBy), 'POST', `/settlements/${id}/void`, undefined, () =>
      history.settlements.delete(id),
    );
  }

  /** The history does not model a claim of a guest on an entry that the claimant has declined. */
  async function claimGuest() {
    const owner = pickMember();
    const guest = group && isOneIn(2) ? pickOne(group.guests) : owner.guest;
    const declinedIds = [...history.trips.values(), ...history.expenses.values()]
      .filter(({ participants }) => participants.some(({ userId }) => userId === guest.id))
      .flatMap(({ declinedUserIds }) => declinedUserIds);
    const claimant = pickOne(
      users.filter((user) => user !== owner && ![...declinedIds, ...formerIds].includes(user.id)),
    );
    if (!claimant || isOneIn(2)) return createSettlement();
    const response = await owner.post(`/guests/${guest.id}/claim-code`);
    if (response.status >= 300) return response;
    return sendWrite(claimant, 'POST', '/guests/claim', response.body, () =>
      history.saveClaim(guest.id, claimant.id),
    );
  }

  /** A former member rejoins, or another member pays off their net and leaves. The first user stays. */
  async function changeMembership() {
    const [firstUser, ...otherUsers] = users;
    const user = pickOne([...otherUsers, ...[...formerIds, ...formerIds].map(findUser)]);
    if (formerIds.has(user.id)) {
      return sendWrite(user, 'POST', '/groups/join', { code: group.joinCode }, () =>
        formerIds.delete(user.id),
      );
    }
    const { netCents = 0 } = (await user.get(`/groups/${group.id}`)).body;
    const [payer, payee] = netCents < 0 ? [user, firstUser] : [firstUser, user];
    if (netCents !== 0)
      await sendSettlement(user, buildGroupPayment(group, payer, payee, Math.abs(netCents)));
    const url = `/groups/${group.id}/members/${user.id}`;
    return sendWrite(user, 'DELETE', url, undefined, () => formerIds.add(user.id));
  }

  const tripOperations = listEntryOperations(
    '/trips',
    history.trips,
    buildTripInput,
    history.saveTrip,
  );
  const expenseOperations = listEntryOperations(
    '/expenses',
    history.expenses,
    buildExpenseInput,
    history.saveExpense,
  );
  const operations = [
    ...[...tripOperations, ...tripOperations],
    ...[createSettlement, createSettlement, voidSettlement, claimGuest],
    ...(group ? [...expenseOperations, createGroupPayment, changeMembership] : []),
  ];
  return { history, runOperation: () => pickOne(operations)() };
}
