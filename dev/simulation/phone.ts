import { randomUUID } from 'node:crypto';
import { openAccount, type Account, type Credentials } from '@/lib/session/account';
import { getLedgerQuery } from '@/lib/sync/queries';
import type { RefreshScope } from '@/lib/sync/refreshQueries';
import { AppProcess } from './appProcess';
import type { FaultyNetwork } from './faultyNetwork';
import type { Model } from './model';
import { PhoneAuditor, type UserAction } from './phoneAuditor';
import type { RunReport } from './runReport';

interface PhoneOptions {
  name: string;
  apiUrl: string;
  credentials: Credentials;
  network: FaultyNetwork;
  model: Model;
  runReport: RunReport;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Runs the app's real account, queue and sync engine on simulated storage, clock and network. */
export async function startPhone({
  name,
  apiUrl,
  credentials,
  network,
  model,
  runReport,
}: PhoneOptions) {
  const storedValues = new Map<string, string>();
  const auditor = new PhoneAuditor(name, model, runReport);
  const clock = { offsetMs: 0 };

  async function launchApp() {
    const appProcess = new AppProcess();
    const account = await openAccount(
      credentials,
      {
        apiUrl,
        storage: appProcess.createStorage(storedValues),
        createUuid: randomUUID,
        getNowMs: () => Date.now() + clock.offsetMs,
      },
      () => runReport.addViolation(`${name}: the user was signed out`),
    );
    account.client.setConfig({ adapter: appProcess.createAdapter(network, credentials.userId) });
    account.engine.status.setState({ hasNetwork: !network.isOffline });
    return { appProcess, account };
  }

  function startAuditing({ appProcess, account }: typeof app) {
    const auditAccount = () => {
      if (!appProcess.isKilled) auditor.auditAccount(account);
    };
    const { queryClient, queue } = account;
    const ledgerQuery = queryClient
      .getQueryCache()
      .find({ queryKey: getLedgerQuery(account).queryKey });
    queue.store.subscribe(auditAccount);
    queryClient.getQueryCache().subscribe((event) => {
      const isNewData = event.type === 'updated' && event.action.type === 'success';
      if (isNewData && event.query === ledgerQuery) auditAccount();
    });
    auditAccount();
  }

  let app = await launchApp();
  await app.account.engine.requestSync();
  startAuditing(app);

  function killApp() {
    app.appProcess.kill();
    void app.account.engine.stop();
  }

  async function restartApp() {
    killApp();
    runReport.incrementCount('fault.restart');
    app = await launchApp();
    startAuditing(app);
    void app.account.engine.requestSync();
  }

  /** Runs `task` on the app, and starts the app again if it is killed meanwhile. */
  async function runTask(task: (account: Account) => Promise<unknown>): Promise<void> {
    await Promise.race([task(app.account), app.appProcess.exit]);
    if (app.appProcess.isKilled) await restartApp();
  }

  /** Resolves to false when the app was killed during `task`. */
  async function performAction(action: UserAction, task: Parameters<typeof runTask>[0]) {
    const { appProcess } = app;
    const earlierWriteIds = app.account.queue.store.getState().writes.map(({ id }) => id);
    const earlierWriteCount = model.writes.size;
    auditor.action = action;
    await runTask(task);
    auditor.action = null;

    if (appProcess.isKilled) {
      runReport.incrementCount('fault.restartDuringAction');
      return false;
    }
    const hasEffect =
      model.writes.size > earlierWriteCount ||
      earlierWriteIds.some((id) => model.getWrite(id).withdrawal);
    if (!hasEffect) runReport.addViolation(`${name}: an action did not change the queue`);
    return true;
  }

  function setOffline(isOffline: boolean) {
    network.isOffline = isOffline;
    app.account.engine.status.setState({ hasNetwork: !isOffline });
  }

  return {
    name,
    clock,
    network,
    getAccount: () => app.account,
    performAction,
    setOffline,
    killApp,
    restartApp,
    restartAppIfKilled: () => runTask(() => Promise.resolve()),
    syncAccount: (scope: RefreshScope) =>
      runTask((account) => account.engine.requestPartialSync(scope)),
    scheduleKill: (storageBoundaryCount: number) => {
      app.appProcess.killCountdown = storageBoundaryCount;
    },
  };
}
