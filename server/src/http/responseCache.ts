import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Context, TypedResponse } from 'hono';
import type { JSONParsed } from 'hono/utils/types';
import { LRUCache } from 'lru-cache';

import type { EventName } from '../db/events.ts';
import type { AppDependencies } from '../dependencies.ts';

const MAX_ENTRY_COUNT = 200;
const MAX_AGE_MS = 60_000;

const compress = promisify(gzip);

export interface CacheableValue<Value> {
  value: Value;
  /** The instant at which the value changes without a write, such as an expiry. */
  validUntilMs?: number;
}

interface CacheEntry {
  body: Uint8Array<ArrayBuffer>;
  gzipBody: Uint8Array<ArrayBuffer>;
  etag: string;
  validUntilMs: number;
}

type JsonResponse<Value> = Response & TypedResponse<JSONParsed<Value>, 200, 'json'>;

function createResponse(context: Context, entry: CacheEntry): Response {
  const headers: Record<string, string> = {
    ETag: entry.etag,
    'Cache-Control': 'no-cache',
    Vary: 'Accept-Encoding',
  };
  if (context.req.header('If-None-Match')?.includes(entry.etag)) {
    return new Response(null, { status: 304, headers });
  }
  headers['Content-Type'] = 'application/json';
  if (context.req.header('Accept-Encoding')?.includes('gzip')) {
    headers['Content-Encoding'] = 'gzip';
    return new Response(entry.gzipBody, { headers });
  }
  return new Response(entry.body, { headers });
}

/** Keeps JSON responses serialized and compressed until one of `eventNames` is published. */
export function createResponseCache(
  { clock, events }: Pick<AppDependencies, 'clock' | 'events'>,
  eventNames: EventName[],
) {
  // Holding promises lets concurrent requests share one load, and lets `clear` drop a load that
  // started before the write.
  const entries = new LRUCache<string, Promise<CacheEntry>>({ max: MAX_ENTRY_COUNT });
  const clear = () => entries.clear();
  eventNames.forEach((name) => events.subscribe(name, clear));

  async function loadEntry(load: () => Promise<CacheableValue<unknown>>): Promise<CacheEntry> {
    const maxValidUntilMs = clock.now() + MAX_AGE_MS;
    const { value, validUntilMs = Infinity } = await load();
    const body = Buffer.from(JSON.stringify(value));
    return {
      body,
      gzipBody: await compress(body),
      etag: `W/"${createHash('sha1').update(body).digest('base64url')}"`,
      validUntilMs: Math.min(validUntilMs, maxValidUntilMs),
    };
  }

  async function getEntry(key: string, load: () => Promise<CacheableValue<unknown>>) {
    // Without the event connection, a write by another process would go unnoticed.
    const cachedLoad = events.isConnected() ? entries.get(key) : undefined;
    if (cachedLoad) {
      const entry = await cachedLoad;
      if (clock.now() < entry.validUntilMs) {
        return entry;
      }
      // Another request may have started the reload during the `await`.
      const newerLoad = entries.get(key);
      if (newerLoad && newerLoad !== cachedLoad) {
        return newerLoad;
      }
    }
    const pendingEntry = loadEntry(load);
    entries.set(key, pendingEntry);
    pendingEntry.catch(() => entries.delete(key));
    return pendingEntry;
  }

  async function respond<Value>(
    context: Context,
    key: string,
    load: () => Promise<CacheableValue<Value>>,
  ): Promise<JsonResponse<Value>> {
    return createResponse(context, await getEntry(key, load)) as JsonResponse<Value>;
  }

  return { respond, clear };
}
