import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { createApiProcess } from '../resilience/apiProcess';
import { addFriendship, createUser, signInAgain } from '../resilience/users';
import { dropDatabase, prepareDatabase } from '../stack/database';
import { readDevSettings, replaceDatabaseName } from '../stack/settings';
import { createApiLink } from './apiLink';
import { FaultyNetwork } from './faultyNetwork';
import {
  checkBalances,
  checkComparisonCount,
  checkShownGroupEntries,
  checkShownTrips,
  checkStoredRecords,
  checkWriteOutcomes,
} from './finalChecks';
import { Model } from './model';
import { performRandomOperation } from './operations/performRandomOperation';
import { startPhone, type Phone } from './phone';
import { listShownWrites } from './phoneViews';
import { createRandom, type Random } from './random';
import { RunReport } from './runReport';

const HOUR_MS = 3_600_000;
const MAX_ONLINE_BACKLOG = 20;
const MAX_BACKLOG_SYNC_COUNT = 30;
const FINAL_SYNC_ROUND_COUNT = 3;

export interface SimulationOptions {
  operationCount: number;
  seed: number;
}

/** Four users, of whom Ace has two phones. Bea and Dee are not friends, but share trips. */
async function startPhones(apiUrl: string, random: Random, runReport: RunReport) {
  const [ace, bea, cal, dee] = await Promise.all([
    createUser(apiUrl, 'Ace'),
    createUser(apiUrl, 'Bea'),
    createUser(apiUrl, 'Cal'),
    createUser(apiUrl, 'Dee'),
  ]);
  for (const friend of [bea, cal, dee]) await addFriendship(ace, friend);
  for (const friend of [bea, dee]) await addFriendship(cal, friend);

  const users = [ace, await signInAgain(apiUrl, ace), bea, cal, dee];
  const model = new Model();
  const runExclusively = pLimit(1);
  const apiLink = createApiLink(model, runReport, runExclusively);
  const phones = await Promise.all(
    users.map(({ userId, token, displayName }, index) => {
      const networkRandom = createRandom(random.drawInteger(0, 2 ** 31 - 1));
      const network = new FaultyNetwork(apiLink, networkRandom, runReport);
      const name = `phone ${index} (${displayName})`;
      return startPhone({
        name,
        apiUrl,
        credentials: { userId, token },
        network,
        model,
        runReport,
      });
    }),
  );
  return { phones, model, runExclusively };
}

async function injectPhoneFaults(phone: Phone, random: Random, runReport: RunReport) {
  const { network, clock } = phone;
  if (random.drawBoolean(network.isOffline ? 0.12 : 0.04)) {
    phone.setOffline(!network.isOffline);
    if (network.isOffline) runReport.incrementCount('fault.offlinePeriod');
  }
  if (random.drawBoolean(0.05)) {
    clock.offsetMs = random.pickItem([-HOUR_MS, 0, HOUR_MS]);
    runReport.incrementCount('fault.clockChange');
  }
  await (random.drawBoolean(0.02) ? phone.restartApp() : phone.restartAppIfKilled());
  if (random.drawBoolean(0.06)) phone.scheduleKill(random.drawInteger(1, random.pickItem([4, 16])));
}

function hasBacklog({ network, getAccount }: Phone): boolean {
  const pendingWrites = listShownWrites(getAccount()).filter(({ state }) => state === 'pending');
  return !network.isOffline && pendingWrites.length > MAX_ONLINE_BACKLOG;
}

/** Ends a phone's series of operations. Some syncs stay in flight and overlap with the next one. */
async function advanceSyncs(phone: Phone, phones: Phone[], random: Random) {
  await Promise.all(phones.map(({ network }) => network.deliverDelayedRequests()));
  // Scope `ledger` simulates a server event, and `all` a return to the foreground.
  const scope = random.drawBoolean(0.1) ? 'all' : 'ledger';
  const { engine } = random.pickItem(phones).getAccount();
  if (random.drawBoolean(0.5)) void engine.requestPartialSync(scope);
  if (random.drawBoolean(0.8)) await phone.syncAccount(scope);
  for (let syncCount = 0; syncCount < MAX_BACKLOG_SYNC_COUNT && hasBacklog(phone); syncCount++) {
    await phone.syncAccount('ledger');
  }
}

async function drainQueues(phones: Phone[]) {
  for (const phone of phones) {
    phone.network.hasFaults = false;
    phone.setOffline(false);
    phone.scheduleKill(Infinity);
    await phone.restartAppIfKilled();
  }
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round++) {
    for (const phone of phones) {
      await phone.syncAccount('all');
      await phone.network.deliverDelayedRequests(1);
    }
  }
}

async function simulateUsers(apiUrl: string, databaseUrl: string, options: SimulationOptions) {
  const random = createRandom(options.seed);
  const runReport = new RunReport();
  const { phones, model, runExclusively } = await startPhones(apiUrl, random, runReport);
  for (const { network } of phones) network.hasFaults = true;

  try {
    let phone = random.pickItem(phones);
    for (let index = 0; index < options.operationCount; index++) {
      await injectPhoneFaults(phone, random, runReport);
      const account = phone.getAccount();
      const label = `v${index}`;
      const context = { phone, account, phones, model, random, runReport, runExclusively, label };
      await performRandomOperation(context);
      if (random.drawBoolean(0.15)) {
        await advanceSyncs(phone, phones, random);
        phone = random.pickItem(phones);
      }
      if (runReport.violations.length > 0) return runReport;
    }

    await drainQueues(phones);
    checkWriteOutcomes(phones, model, runReport);
    await checkStoredRecords(databaseUrl, model, runReport);
    for (const phone of phones) {
      await checkBalances(phone, model, runReport);
      checkShownTrips(phone, model, runReport);
      checkShownGroupEntries(phone, model, runReport);
    }
    checkComparisonCount(options.operationCount, runReport);
    return runReport;
  } finally {
    for (const phone of phones) phone.killApp();
  }
}

/** Runs on a new database beside DATABASE_URL, and stops at the first operation with a violation. */
export async function runSimulation(
  options: SimulationOptions,
): Promise<Pick<RunReport, 'counts' | 'violations'>> {
  const databaseName = `pitsplit_simulation_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(readDevSettings().databaseUrl, databaseName);
  const api = await createApiProcess(databaseUrl);
  try {
    await prepareDatabase(databaseUrl);
    await api.start();
    // A copy, since requests still in flight add violations to the original once the API is killed.
    return structuredClone(await simulateUsers(api.url, databaseUrl, options));
  } finally {
    await api.kill();
    await dropDatabase(databaseUrl);
  }
}
