import { Client } from 'pg';
import { createApiClient } from '@/lib/api/createApiClient';
import { getLedger } from '@/lib/api/generated';
import type { Model } from './model';
import type { Phone } from './phone';
import { listShownEntries, listShownWrites, toBalances } from './phoneViews';
import type { Report } from './report';

/** Each record's label, or null once it is deleted or voided. Trips add their number of versions. */
const RECORDS_QUERY = `
  select id, case when status = 'active' then dest_label end as label,
    1 + (select count(*)::integer from trip_revisions where trip_id = trips.id) as "versionCount"
  from trips
  union all select id, case when voided_at is null then amount_cents::text end, null from settlements
  union all select id, case when deleted_at is null then nickname end, null from vehicles
  union all select id, case when deleted_at is null then name end, null from saved_routes
  union all select id, display_name, null from users where kind = 'guest'`;

interface RecordRow {
  id: string;
  label: string | null;
  versionCount: number | null;
}

/** The database holds exactly the model's records, and no trip was changed more or less often. */
export async function checkStoredRecords(databaseUrl: string, model: Model, report: Report) {
  const client = new Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query<RecordRow>(RECORDS_QUERY).finally(() => client.end());

  const expectedLabels = [...model.changesByEntityId.keys()].map(
    (id) => [id, model.getVersion(id)?.label ?? null] as const,
  );
  report.compareValues(
    'Stored labels',
    Object.fromEntries(rows.map(({ id, label }) => [id, label])),
    Object.fromEntries(expectedLabels),
  );
  const tripRows = rows.filter(({ versionCount }) => versionCount !== null);
  report.compareValues(
    'Stored trip version counts',
    Object.fromEntries(tripRows.map(({ id, versionCount }) => [id, versionCount])),
    Object.fromEntries(tripRows.map(({ id }) => [id, model.listChanges(id).length])),
  );
  report.incrementCount('check.storedRecord', rows.length);
}

export async function checkBalances(phone: Phone, model: Model, report: Report) {
  const account = phone.getAccount();
  const expected = model.calculateBalances(account.userId);
  const { apiUrl, token } = account;
  const { data } = await getLedger({ client: createApiClient({ apiUrl, token }) });
  report.compareValues(`Server balances of ${phone.name}`, toBalances(data.entries), expected);
  const shownBalances = toBalances(listShownEntries(account));
  report.compareValues(`Shown balances of ${phone.name}`, shownBalances, expected);
  report.incrementCount('check.finalBalance', Object.keys(expected).length);
}

/** Each write is applied, or is shown as failed or on hold, or was withdrawn while so shown. */
export function checkWriteOutcomes(phones: Phone[], model: Model, report: Report): void {
  const shownWrites = new Map(
    phones.flatMap((phone) => listShownWrites(phone.getAccount())).map((item) => [item.id, item]),
  );
  for (const [id, { appliedIndex, isWithdrawn, version, entityId }] of model.writes) {
    const shownWrite = shownWrites.get(id);
    const isApplied = appliedIndex !== null;
    if (shownWrite) {
      const { kind, state } = shownWrite;
      report.incrementCount(`outcome.${state}`);
      if (state === 'pending' || isApplied) {
        report.addViolation(`${kind} ${id} ends as ${state} with isApplied=${isApplied}`);
      }
    } else if (isWithdrawn) {
      report.incrementCount(isApplied ? 'outcome.withdrawnButApplied' : 'outcome.withdrawn');
    } else if (isApplied) {
      report.incrementCount('outcome.applied');
    } else if (version === null && !model.getVersion(entityId)) {
      report.incrementCount('outcome.alreadyDeleted');
    } else {
      report.addViolation(`Write ${id} is neither applied nor shown`);
    }
  }
}
