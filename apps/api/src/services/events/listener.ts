import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { CONNECTION_OPTIONS } from '../../db/connection';
import { DATABASE_LIMITS } from '../../limits';
import { EVENT_CHANNEL, type Notification } from './publish';

interface ListenerHandlers {
  onNotification(notification: Notification): void;
  /** Notifications are lost from this call until the next `ensureListening` resolves. */
  onDisconnect(error: unknown): void;
}

/** The instance's LISTEN connection. It opens on demand, and again after it has failed. */
export class NotificationListener {
  private connection?: { client: pg.Client; ready: Promise<unknown> };

  constructor(
    private readonly databaseUrl: string,
    private readonly handlers: ListenerHandlers,
  ) {}

  async ensureListening(): Promise<void> {
    this.connection ??= this.connect();
    await this.connection.ready;
  }

  async close(): Promise<void> {
    const client = this.connection?.client;
    this.connection = undefined;
    await client?.end();
  }

  private connect() {
    const client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: this.databaseUrl,
      application_name: 'pitsplit-events',
    });
    client.on('error', (error) => this.discardClient(client, error));
    client.on('notification', ({ payload }) => {
      if (payload) this.handlers.onNotification(JSON.parse(payload) as Notification);
    });
    const ready = client.connect().then(() => this.sendListen(client));
    ready.then(() => this.keepAlive(client)).catch((error) => this.discardClient(client, error));
    return { client, ready };
  }

  private sendListen(client: pg.Client): Promise<unknown> {
    return client.query(`listen ${EVENT_CHANNEL}`);
  }

  /**
   * Repeats LISTEN, which has no further effect, so that only a dead connection reaches the socket
   * timeout. Rejects once the connection has failed or was closed.
   */
  private async keepAlive(client: pg.Client): Promise<never> {
    for (;;) {
      await setTimeout(DATABASE_LIMITS.listenIntervalMs, undefined, { ref: false });
      await this.sendListen(client);
    }
  }

  private discardClient(client: pg.Client, error: unknown): void {
    if (this.connection?.client !== client) return;
    void this.close();
    this.handlers.onDisconnect(error);
  }
}
