import pRetry, { AbortError } from 'p-retry';

import type { ForecastSource, IssuedForecast } from './ForecastSource.ts';
import { parseReportingAreas, type ReportingArea } from './parseReportingAreas.ts';

export interface DownloadLimits {
  /** For one attempt, from the request to the last byte. */
  timeoutMs: number;
  /** After decompression. */
  maxBytes: number;
  retryCount: number;
  /** Before the first retry. Each later delay is twice the previous one. */
  retryDelayMs: number;
}

const DEFAULT_LIMITS: DownloadLimits = {
  timeoutMs: 15_000,
  maxBytes: 20_000_000,
  retryCount: 2,
  retryDelayMs: 1000,
};

interface Download {
  etag: string | null;
  text: string;
}

/** Reads an area's forecasts from EPA AirNow's reporting area file. */
export class AirNowForecastSource implements ForecastSource {
  readonly #url: string;
  readonly #area: ReportingArea;
  readonly #limits: DownloadLimits;
  #etag: string | null = null;
  #forecasts: IssuedForecast[] = [];

  constructor(url: string, area: ReportingArea, limits: Partial<DownloadLimits> = {}) {
    this.#url = url;
    this.#area = area;
    this.#limits = { ...DEFAULT_LIMITS, ...limits };
  }

  async fetchForecasts(signal?: AbortSignal): Promise<IssuedForecast[]> {
    const download = await pRetry(() => this.#downloadIfModified(signal), {
      retries: this.#limits.retryCount,
      minTimeout: this.#limits.retryDelayMs,
      signal,
    });
    if (download) {
      this.#forecasts = parseReportingAreas(download.text, this.#area);
      this.#etag = download.etag;
    }
    return this.#forecasts;
  }

  async #downloadIfModified(signal?: AbortSignal): Promise<Download | undefined> {
    const { timeoutMs, maxBytes } = this.#limits;
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(this.#url, {
        headers: this.#etag ? { 'If-None-Match': this.#etag } : {},
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
      if (response.status === 304) return undefined;
      if (!response.ok) {
        await response.body?.cancel();
        throw createStatusError(response.status);
      }
      return { etag: response.headers.get('ETag'), text: await readText(response, maxBytes) };
    } catch (error) {
      if (timeoutSignal.aborted) {
        const message = `The forecast download timed out after ${timeoutMs / 1000} s.`;
        throw new Error(message, { cause: error });
      }
      // fetch reports every network failure as a TypeError whose message omits the cause.
      if (error instanceof TypeError) {
        const reason = error.cause instanceof Error ? error.cause.message : error.message;
        throw new Error(`The connection to the forecast server failed: ${reason}`, {
          cause: error,
        });
      }
      throw error;
    }
  }
}

/** Returns an AbortError, which stops the retries, unless `status` is a temporary failure. */
function createStatusError(status: number): Error {
  const message = `The forecast server answered with HTTP status ${status}.`;
  return status >= 500 || status === 429 ? new Error(message) : new AbortError(message);
}

async function readText(response: Response, maxBytes: number): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > maxBytes) {
      throw new AbortError(`The forecast file is larger than the limit of ${maxBytes} bytes.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString('utf8');
}
