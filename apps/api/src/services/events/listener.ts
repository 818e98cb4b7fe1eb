import pg from 'pg';
import { CONNECTION_OPTIONS } from '../../db/pool';
import { EVENT_CHANNEL, type Notification } from './publish';

const QUERY_TIMEOUT_MS = 5000;

interface ListenerHandlers {
  onNotification(notification: Notification): void;
  /** Notifications are lost from this call until the next `ensureListening` resolves. */
  onDisconnect(error: unknown): void;
}

/** The instance's LISTEN connection. It opens on demand, and again after it has failed. */
export class NotificationListener {
  private connection?: { client: pg.Client; ready: Promise<void> };

  constructor(
    private readonly databaseUrl: string,
    private readonly handlers: ListenerHandlers,
  ) {}

  ensureListening(): Promise<void> {
    this.connection ??= this.connect();
    return this.connection.ready;
  }

  /** Detects a connection that died without closing, as after a failover. */
  checkConnection(): void {
    if (!this.connection) return;
    const { client, ready } = this.connection;
    ready.then(() => client.query('select 1')).catch((error) => this.discard(client, error));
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
      query_timeout: QUERY_TIMEOUT_MS,
      application_name: 'pitsplit-events',
    });
    client.on('error', (error) => this.discard(client, error));
    client.on('notification', ({ payload }) => {
      if (payload) this.handlers.onNotification(JSON.parse(payload) as Notification);
    });
    const ready = this.listen(client);
    ready.catch((error) => this.discard(client, error));
    return { client, ready };
  }

  private async listen(client: pg.Client): Promise<void> {
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
  }

  private discard(client: pg.Client, error: unknown): void {
    if (this.connection?.client !== client) return;
    void this.close();
    this.handlers.onDisconnect(error);
  }
}
