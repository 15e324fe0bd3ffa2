import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Context, MiddlewareHandler, TypedResponse } from 'hono';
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

/** Keeps JSON responses by URL, serialized and compressed, until one of `eventNames` is published. */
export function createResponseCache(
  { clock, events }: Pick<AppDependencies, 'clock' | 'events'>,
  eventNames: EventName[],
) {
  const entries = new LRUCache<string, CacheEntry>({ max: MAX_ENTRY_COUNT });
  const pendingLoads = new Map<string, Promise<CacheEntry>>();
  eventNames.forEach((name) => events.subscribe(name, clear));

  function clear(): void {
    entries.clear();
    pendingLoads.clear();
  }

  function findEntry(url: string): CacheEntry | undefined {
    // Without the event connection, a write by another process would go unnoticed.
    const entry = events.isConnected() ? entries.get(url) : undefined;
    return entry && clock.now() < entry.validUntilMs ? entry : undefined;
  }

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

  /** Concurrent requests share one load. A load that `clear` interrupts is not kept. */
  async function loadShared(url: string, load: () => Promise<CacheableValue<unknown>>) {
    const pendingLoad = pendingLoads.get(url) ?? loadEntry(load);
    pendingLoads.set(url, pendingLoad);
    const isCurrent = () => pendingLoads.get(url) === pendingLoad;
    try {
      const entry = await pendingLoad;
      if (isCurrent()) entries.set(url, entry);
      return entry;
    } finally {
      if (isCurrent()) pendingLoads.delete(url);
    }
  }

  async function respond<Value>(
    context: Context,
    load: () => Promise<CacheableValue<Value>>,
  ): Promise<JsonResponse<Value>> {
    const { url } = context.req;
    const entry = findEntry(url) ?? (await loadShared(url, load));
    return createResponse(context, entry) as JsonResponse<Value>;
  }

  /** Middleware that skips a route's parameter validation, which a cached URL has already passed. */
  const respondIfCached: MiddlewareHandler = async (context, next) => {
    const entry = findEntry(context.req.url);
    return entry ? createResponse(context, entry) : next();
  };

  return { respond, respondIfCached, clear };
}
