import { randomUUID } from 'node:crypto';
import { getLedgerQuery } from '@/lib/queries/ledger';
import { openAccount, type Account, type Credentials } from '@/lib/session/account';
import { AppProcess } from './appProcess';
import type { FaultyNetwork } from './faultyNetwork';
import type { Model } from './model';
import { PhoneAuditor, type UserAction } from './phoneAuditor';
import type { Report } from './report';

interface PhoneOptions {
  name: string;
  apiUrl: string;
  credentials: Credentials;
  network: FaultyNetwork;
  model: Model;
  report: Report;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Runs the app's real account, queue and sync engine on simulated storage, clock and network. */
export async function startPhone({
  name,
  apiUrl,
  credentials,
  network,
  model,
  report,
}: PhoneOptions) {
  const storedValues = new Map<string, string>();
  const auditor = new PhoneAuditor(name, model, report);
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
      () => report.addViolation(`${name}: the user was signed out`),
    );
    account.client.setConfig({ adapter: appProcess.createAdapter(network, credentials.userId) });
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
    report.incrementCount('fault.restart');
    app = await launchApp();
    startAuditing(app);
    void app.account.engine.requestSync();
  }

  /** Runs `task` on the app, and starts the app again if it is killed meanwhile. */
  async function runTask(task: (account: Account) => Promise<unknown>): Promise<void> {
    await Promise.race([task(app.account), app.appProcess.exit]);
    if (app.appProcess.isKilled) await restartApp();
  }

  async function performAction(action: UserAction, task: Parameters<typeof runTask>[0]) {
    const { appProcess } = app;
    const writeCount = model.writes.size;
    const queueLength = app.account.queue.store.getState().writes.length;
    auditor.action = action;
    await runTask(task);
    auditor.action = null;

    if (appProcess.isKilled) return report.incrementCount('fault.restartDuringAction');
    const hasEffect =
      model.writes.size > writeCount ||
      app.account.queue.store.getState().writes.length < queueLength;
    if (action.intent && !hasEffect) report.addViolation(`${name}: an action queued no write`);
  }

  return {
    name,
    clock,
    network,
    getAccount: () => app.account,
    performAction,
    killApp,
    restartApp,
    restartAppIfKilled: () => runTask(() => Promise.resolve()),
    syncAccount: () => runTask((account) => account.engine.requestSync()),
    scheduleKill: (storageBoundaryCount: number) => {
      app.appProcess.killCountdown = storageBoundaryCount;
    },
  };
}
