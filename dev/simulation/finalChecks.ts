import { Client } from 'pg';
import { createApiClient } from '@/lib/api/createApiClient';
import { getLedger } from '@/lib/api/generated';
import { getItemRecord } from '@/lib/sync/listItems';
import type { GroupEntry } from '@/lib/sync/records';
import { selectBalances } from './balances';
import { isRemoval } from './intent';
import type { Model } from './model';
import type { Phone } from './phone';
import {
  getShownLedger,
  listShownGroupEntries,
  listShownTrips,
  listShownWrites,
  toBalances,
} from './phoneViews';
import type { RunReport } from './runReport';

/** Each record's label, or null once it is deleted or voided. Trips add their number of versions. */
const RECORDS_QUERY = `
  select id, case when status = 'active' then dest_label end as label,
    1 + (select count(*)::integer from trip_revisions where trip_id = trips.id) as "versionCount"
  from trips
  union all select id, case when voided_at is null then amount_cents::text end, null from settlements
  union all select id, case when deleted_at is null then nickname end, null from vehicles
  union all select id, case when deleted_at is null then name end, null from saved_routes
  union all select id, case when status = 'active' then title end, null from expenses
  union all select id, name, null from groups
  union all select id, display_name, null from users where kind = 'guest'`;

interface RecordRow {
  id: string;
  label: string | null;
  versionCount: number | null;
}

/** The database holds exactly the model's records, and no trip was changed more or less often. */
export async function checkStoredRecords(databaseUrl: string, model: Model, runReport: RunReport) {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query<RecordRow>(RECORDS_QUERY).finally(() => client.end());

  const expectedLabels = [...model.changesByEntityId.keys()]
    .filter((id) => !model.isPaymentToSelf(id))
    .map((id) => [id, model.getVersion(id)?.label ?? null] as const);
  runReport.compareValues(
    'Stored labels',
    Object.fromEntries(rows.map(({ id, label }) => [id, label])),
    Object.fromEntries(expectedLabels),
  );
  const countVersions = (id: string) =>
    model.listChanges(id).filter(({ intent }) => intent.type !== 'decline').length;
  const tripRows = rows.filter(({ versionCount }) => versionCount !== null);
  runReport.compareValues(
    'Stored trip version counts',
    Object.fromEntries(tripRows.map(({ id, versionCount }) => [id, versionCount])),
    Object.fromEntries(tripRows.map(({ id }) => [id, countVersions(id)])),
  );
  runReport.incrementCount('check.storedRecord', rows.length);
}

export async function checkBalances(phone: Phone, model: Model, runReport: RunReport) {
  const account = phone.getAccount();
  const { apiUrl, token, userId } = account;
  const holderIds = [userId, ...(model.current.holderIds.get(userId) ?? [])];
  const expected = selectBalances(model.calculateSheet(), holderIds);
  const { data } = await getLedger({ client: createApiClient({ apiUrl, token }) });
  runReport.compareValues(`Server balances of ${phone.name}`, toBalances(data, userId), expected);
  const shownBalances = toBalances(getShownLedger(account), userId);
  runReport.compareValues(`Shown balances of ${phone.name}`, shownBalances, expected);
  runReport.incrementCount('check.finalBalance', Object.keys(expected).length);
}

/** The change feed has brought each cached trip to the model's version. */
export function checkShownTrips(phone: Phone, model: Model, runReport: RunReport): void {
  const account = phone.getAccount();
  const trips = listShownTrips(account).filter(({ isUnsaved }) => !isUnsaved);
  const getExpectedLabel = (id: string) => {
    const version = model.getVersion(id);
    const isInGroup = model.isMember(version?.groupId ?? '', account.userId);
    return version && (isInGroup || version.userIds.includes(account.userId))
      ? version.label
      : null;
  };
  runReport.compareValues(
    `Shown trips of ${phone.name}`,
    Object.fromEntries(
      trips.map((trip) => [trip.id, trip.status === 'active' ? trip.destLabel : null]),
    ),
    Object.fromEntries(trips.map(({ id }) => [id, getExpectedLabel(id)])),
  );
  runReport.incrementCount('check.shownTrip', trips.length);
}

function getEntryLabel(entry: GroupEntry): string | null {
  if (entry.type === 'settlement') {
    return entry.settlement.voidedAt ? null : String(entry.settlement.amountCents);
  }
  if (entry.type === 'trip') return entry.trip.status === 'active' ? entry.trip.destLabel : null;
  return entry.expense.status === 'active' ? entry.expense.title : null;
}

/** The change feed has brought each entry of a cached timeline to the model's version and group. */
export function checkShownGroupEntries(phone: Phone, model: Model, runReport: RunReport): void {
  const rows = listShownGroupEntries(phone.getAccount()).flatMap((entry) => {
    const { id, groupId, changeSequence } = getItemRecord(entry);
    const version = model.getVersion(id);
    const expected = version?.groupId === groupId ? version.label : null;
    return changeSequence === 0 ? [] : { id, actual: getEntryLabel(entry), expected };
  });
  runReport.compareValues(
    `Shown group entries of ${phone.name}`,
    Object.fromEntries(rows.map(({ id, actual }) => [id, actual])),
    Object.fromEntries(rows.map(({ id, expected }) => [id, expected])),
  );
  runReport.incrementCount('check.shownGroupEntry', rows.length);
}

/** Each write is applied, or is shown as failed or on hold, or was withdrawn. */
export function checkWriteOutcomes(phones: Phone[], model: Model, runReport: RunReport): void {
  const shownWrites = new Map(
    phones.flatMap((phone) => listShownWrites(phone.getAccount())).map((item) => [item.id, item]),
  );
  for (const [id, { application, withdrawal, refusalCode, intent }] of model.writes) {
    const shownWrite = shownWrites.get(id);
    const isApplied = application !== null;
    if (shownWrite) {
      const { kind, state } = shownWrite;
      runReport.incrementCount(`outcome.${state}`);
      if (state === 'pending' || isApplied) {
        runReport.addViolation(`${kind} ${id} ends as ${state} with isApplied=${isApplied}`);
      }
    } else if (isApplied) {
      runReport.incrementCount('outcome.applied');
    } else if (withdrawal) {
      runReport.incrementCount(`outcome.withdrawn.${withdrawal}`);
    } else if (isRemoval(intent) && refusalCode === 'not_found') {
      runReport.incrementCount('outcome.alreadyDeleted');
    } else {
      runReport.addViolation(`Write ${id} is neither applied nor shown`);
    }
  }
}

/** Each operation changes a queue, so fewer comparisons mean that an auditor was not called. */
export function checkComparisonCount(operationCount: number, runReport: RunReport): void {
  const comparisonCount = runReport.counts['check.shownLedger'] ?? 0;
  if (comparisonCount < operationCount) {
    runReport.addViolation(`${comparisonCount} comparisons ran in ${operationCount} operations`);
  }
}
