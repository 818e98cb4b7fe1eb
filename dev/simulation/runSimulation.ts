import { randomUUID } from 'node:crypto';
import { createApiProcess } from '../resilience/apiProcess';
import { addFriendship, createUser, signInAgain } from '../resilience/users';
import { dropDatabase, prepareDatabase } from '../stack/database';
import { readDevSettings, replaceDatabaseName } from '../stack/settings';
import { createApiLink } from './apiLink';
import { FaultyNetwork } from './faultyNetwork';
import { checkBalances, checkStoredRecords, checkWriteOutcomes } from './finalChecks';
import { Model } from './model';
import { performRandomOperation } from './operations/performRandomOperation';
import { startPhone, type Phone } from './phone';
import { listShownWrites } from './phoneViews';
import { createRandom, type Random } from './random';
import { Report } from './report';

const HOUR_MS = 3_600_000;
const MAX_ONLINE_BACKLOG = 20;
const MAX_BACKLOG_SYNC_COUNT = 30;
const FINAL_SYNC_ROUND_COUNT = 3;

export interface SimulationOptions {
  operationCount: number;
  seed: number;
}

/** Four users, of whom Ace has two phones. Bea and Dee are not friends, but share trips. */
async function startPhones(apiUrl: string, random: Random, report: Report) {
  const [ace, bea, cal, dee] = await Promise.all([
    createUser(apiUrl, 'Ace'),
    createUser(apiUrl, 'Bea'),
    createUser(apiUrl, 'Cal'),
    createUser(apiUrl, 'Dee'),
  ]);
  for (const friend of [bea, cal, dee]) await addFriendship(ace, friend);
  for (const friend of [bea, dee]) await addFriendship(cal, friend);

  const users = [ace, await signInAgain(apiUrl, ace), bea, cal, dee];
  const model = new Model(users.map(({ userId }) => userId));
  const apiLink = createApiLink(model, report);
  const phones = await Promise.all(
    users.map(({ userId, token, displayName }, index) => {
      const networkRandom = createRandom(random.drawInteger(0, 2 ** 31 - 1));
      const network = new FaultyNetwork(apiLink, networkRandom, report);
      const name = `phone ${index} (${displayName})`;
      return startPhone({ name, apiUrl, credentials: { userId, token }, network, model, report });
    }),
  );
  return { phones, model };
}

async function injectPhoneFaults(phone: Phone, random: Random, report: Report) {
  const { network, clock } = phone;
  if (random.drawBoolean(network.isOffline ? 0.12 : 0.04)) {
    network.isOffline = !network.isOffline;
    if (network.isOffline) report.incrementCount('fault.offlinePeriod');
  }
  if (random.drawBoolean(0.05)) {
    clock.offsetMs = random.pickItem([-HOUR_MS, 0, HOUR_MS]);
    report.incrementCount('fault.clockChange');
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
  // Stands for a server event or a return to the foreground.
  if (random.drawBoolean(0.3)) void random.pickItem(phones).getAccount().engine.requestSync();
  if (random.drawBoolean(0.8)) await phone.syncAccount();
  for (let syncCount = 0; syncCount < MAX_BACKLOG_SYNC_COUNT && hasBacklog(phone); syncCount++) {
    await phone.syncAccount();
  }
}

async function drainQueues(phones: Phone[]) {
  for (const phone of phones) {
    Object.assign(phone.network, { isOffline: false, hasFaults: false });
    phone.scheduleKill(Infinity);
    await phone.restartAppIfKilled();
  }
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round++) {
    for (const phone of phones) {
      await phone.syncAccount();
      await phone.network.deliverDelayedRequests(1);
    }
  }
}

async function simulateUsers(apiUrl: string, databaseUrl: string, options: SimulationOptions) {
  const random = createRandom(options.seed);
  const report = new Report();
  const { phones, model } = await startPhones(apiUrl, random, report);
  for (const { network } of phones) network.hasFaults = true;

  try {
    let phone = random.pickItem(phones);
    for (let index = 0; index < options.operationCount; index++) {
      await injectPhoneFaults(phone, random, report);
      const account = phone.getAccount();
      await performRandomOperation({ phone, account, phones, random, report, label: `v${index}` });
      if (random.drawBoolean(0.15)) {
        await advanceSyncs(phone, phones, random);
        phone = random.pickItem(phones);
      }
      if (report.violations.length > 0) return report;
    }

    await drainQueues(phones);
    checkWriteOutcomes(phones, model, report);
    await checkStoredRecords(databaseUrl, model, report);
    for (const phone of phones) await checkBalances(phone, model, report);
    return report;
  } finally {
    for (const phone of phones) phone.killApp();
  }
}

/** Runs on a new database beside DATABASE_URL, and stops at the first operation with a violation. */
export async function runSimulation(
  options: SimulationOptions,
): Promise<Pick<Report, 'counts' | 'violations'>> {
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
