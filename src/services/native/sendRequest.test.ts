import { sendRequest } from './sendRequest';

// These tests run React Native's own networking classes over a mock of their native module.
const mockListeners: Record<string, (event: unknown[]) => void> = {};
const mockSendRequest = jest.fn();

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    addListener(name: string, listener: (event: unknown[]) => void) {
      mockListeners[name] = listener;
      return { remove() {} };
    },
    sendRequest: (...parameters: unknown[]) => mockSendRequest(...parameters),
    abortRequest() {},
  },
}));

const URL = 'https://lotline.example/feedback';
const REQUEST_ID = 1;

/** Resolves once the native module has received the request. */
async function startRequest(init?: RequestInit) {
  const nativeCall = new Promise<unknown[]>((resolve) => {
    mockSendRequest.mockImplementation((...parameters: unknown[]) => resolve(parameters));
  });
  const response = sendRequest(new Request(URL, init));
  const [method, , url, headers, body, , , , reportRequestId] = await nativeCall;
  (reportRequestId as (requestId: number) => void)(REQUEST_ID);
  return { response, nativeRequest: { method, url, headers, body } };
}

function emitResponse(status: number, headers: Record<string, string>, body: string) {
  mockListeners.didReceiveNetworkResponse([REQUEST_ID, status, headers, URL]);
  mockListeners.didReceiveNetworkData([REQUEST_ID, body]);
  mockListeners.didCompleteNetworkResponse([REQUEST_ID, null, false]);
}

beforeAll(() => {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  Object.assign(globalThis, { Headers, Request, Response });
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  // No test advances the timers, as on Android while the app is in the background.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

test('sends the method, headers and body', async () => {
  const { nativeRequest } = await startRequest({
    method: 'POST',
    headers: { 'X-Device-Id': 'device-1' },
    body: '{"message":"Café"}',
  });

  expect(nativeRequest).toMatchObject({
    method: 'POST',
    url: URL,
    headers: { 'x-device-id': 'device-1' },
    body: '{"message":"Café"}',
  });
});

test('delivers the response while timers are suspended', async () => {
  const { response } = await startRequest();

  emitResponse(200, {}, '[{"id":"a1"}]');

  expect(await (await response).json()).toEqual([{ id: 'a1' }]);
});

test('delivers the status and headers of a refusal', async () => {
  const { response } = await startRequest();

  emitResponse(429, { 'Content-Type': 'application/json', 'Retry-After': '3600' }, '{}');

  const { status, headers } = await response;
  expect([status, headers.get('Retry-After')]).toEqual([429, '3600']);
});

test('delivers a response without a body', async () => {
  const { response } = await startRequest();

  emitResponse(204, {}, '');

  expect((await response).ok).toBe(true);
});

test('rejects when the connection fails', async () => {
  const { response } = await startRequest();

  mockListeners.didCompleteNetworkResponse([REQUEST_ID, 'Unable to resolve host', false]);

  await expect(response).rejects.toThrow('The network request failed.');
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const { response } = await startRequest({ signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toThrow('The request was aborted.');
});
