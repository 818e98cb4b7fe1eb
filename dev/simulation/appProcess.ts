import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { AxiosError, type AxiosAdapter } from 'axios';
import type { KeyValueStorage } from '@/lib/sync/keyValueStorage';
import type { FaultyNetwork } from './faultyNetwork';

/**
 * One run of the app, from launch to kill, as its storage and its HTTP client see it. After the
 * kill, none of their calls has an effect or returns, so the app runs no cleanup.
 */
export class AppProcess {
  isKilled = false;
  /** The kill happens at this many storage boundaries from now. Each write has one on each side. */
  killCountdown = Infinity;
  private readonly events = new EventEmitter();
  readonly exit = once(this.events, 'exit');

  kill(): void {
    this.isKilled = true;
    this.events.emit('exit');
  }

  createStorage(values: Map<string, string>): KeyValueStorage {
    const readValue = (key: string) => values.get(key) ?? null;
    const runMutation = async (mutate: () => unknown) => {
      await this.passStorageBoundary();
      mutate();
      await this.passStorageBoundary();
    };
    return {
      getItem: async (key) => readValue(key),
      getAllKeys: async () => [...values.keys()],
      multiGet: async (keys) => keys.map((key) => [key, readValue(key)] as const),
      setItem: (key, value) => runMutation(() => values.set(key, value)),
      multiSet: (entries) =>
        runMutation(() => entries.forEach(([key, value]) => values.set(key, value))),
      multiRemove: (keys) => runMutation(() => keys.forEach((key) => values.delete(key))),
    };
  }

  createAdapter(network: FaultyNetwork, userId: string): AxiosAdapter {
    return async (config) => {
      await this.haltIfKilled();
      const headers = config.headers.toJSON(true);
      const body = config.data as string | undefined;
      // Like the browser's and React Native's adapters, declare no type for an absent body.
      if (body === undefined) delete headers['Content-Type'];
      const reply = await network.sendRequest({
        userId,
        method: String(config.method).toUpperCase(),
        url: String(config.url),
        headers,
        body,
        writeId: headers['idempotency-key'],
      });
      await this.haltIfKilled();
      if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

      const { status, contentType, body: data } = reply;
      const response = {
        status,
        statusText: '',
        headers: { 'content-type': contentType },
        data,
        config,
      };
      if (status < 300) return response;
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    };
  }

  private async passStorageBoundary(): Promise<void> {
    await setImmediate();
    this.killCountdown -= 1;
    if (this.killCountdown === 0) this.kill();
    await this.haltIfKilled();
  }

  private haltIfKilled(): Promise<void> {
    return new Promise((resolve) => {
      if (!this.isKilled) resolve();
    });
  }
}
