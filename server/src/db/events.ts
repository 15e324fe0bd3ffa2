import { EventEmitter } from 'node:events';

import { sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Logger } from 'pino';

import { connectClient } from './connectClient.ts';
import type { Queryable } from './database.ts';

const CHANNEL = 'lotline_events';
const RECONNECT_DELAY_MS = 500;

const EVENT_NAMES = [
  'airChanged',
  'alertsQueued',
  'lotsChanged',
  'newsChanged',
  'programChanged',
  'regionChanged',
  'vanpoolsChanged',
] as const;

export type EventName = (typeof EVENT_NAMES)[number];

/** Tells every server process, this one included. In a transaction, it is sent on commit. */
export async function publishEvent(database: Queryable, name: EventName): Promise<void> {
  await database.execute(sql`select pg_notify(${CHANNEL}, ${name})`);
}

export interface EventListener {
  /** Also calls `listener` after a reconnection, since events may have been missed. */
  subscribe(name: EventName, listener: () => void): () => void;
  isConnected(): boolean;
  close(): Promise<void>;
}

export async function listenForEvents(databaseUrl: string, logger: Logger): Promise<EventListener> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let activeClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connect(): Promise<void> {
    const client = await connectClient(databaseUrl);
    client.on('error', (error) => logger.warn({ err: error }, 'Event connection failed'));
    client.on('notification', ({ payload }) => emitter.emit(String(payload)));
    await client.query(`listen ${CHANNEL}`);
    if (isClosed) {
      return client.end();
    }
    client.on('end', scheduleReconnect);
    activeClient = client;
    EVENT_NAMES.forEach((name) => emitter.emit(name));
  }

  function scheduleReconnect(): void {
    activeClient = undefined;
    if (!isClosed) {
      reconnectTimer = setTimeout(() => connect().catch(scheduleReconnect), RECONNECT_DELAY_MS);
    }
  }

  await connect();

  return {
    subscribe(name, listener) {
      emitter.on(name, listener);
      return () => emitter.off(name, listener);
    },
    isConnected: () => activeClient !== undefined,
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await activeClient?.end();
    },
  };
}
