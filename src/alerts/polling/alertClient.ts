import { REQUEST_TIMEOUT_MS } from '../../api/baseApi';
import type { AcknowledgeAlertsApiArg, AlertMessage } from '../../api/generated';
import type { Services } from '../../services/services';

export class UnregisteredDeviceError extends Error {}

interface RequestOptions {
  init?: RequestInit;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Calls the alert endpoints without RTK Query, which needs a store and limits requests to 15 s. */
export function createAlertClient(
  { configuration, network }: Pick<Services, 'configuration' | 'network'>,
  deviceId: string,
) {
  async function sendRequest(path: string, options: RequestOptions): Promise<Response> {
    const { init, timeoutMs = REQUEST_TIMEOUT_MS, signal } = options;
    // React Native has neither `AbortSignal.timeout` nor `AbortSignal.any`.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);

    try {
      const response = await network.fetch(
        new Request(`${configuration.apiUrl}/devices/${deviceId}${path}`, {
          ...init,
          headers: { 'Content-Type': 'application/json', 'X-Device-Id': deviceId },
          signal: controller.signal,
        }),
      );
      if (response.status === 404) {
        throw new UnregisteredDeviceError(`The server does not know device ${deviceId}.`);
      }
      if (!response.ok) {
        throw new Error(`The request for ${path} failed with status ${response.status}.`);
      }
      return response;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    /** With no alert pending, the server holds the request for up to `timeoutSeconds`. */
    async listAlerts(timeoutSeconds: number, signal?: AbortSignal): Promise<AlertMessage[]> {
      const response = await sendRequest(`/alerts?timeoutSeconds=${timeoutSeconds}`, {
        timeoutMs: timeoutSeconds * 1000 + REQUEST_TIMEOUT_MS,
        signal,
      });
      return response.json();
    },

    async acknowledgeAlerts(body: AcknowledgeAlertsApiArg['body']): Promise<void> {
      await sendRequest('/alerts/ack', { init: { method: 'POST', body: JSON.stringify(body) } });
    },
  };
}
