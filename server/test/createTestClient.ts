import type { Env, Hono } from 'hono';

interface ClientOptions {
  headers?: Record<string, string>;
  address?: string;
}

/** Calls the app in-process. A body is sent as JSON, unless it is form data or bytes. */
export function createTestClient(app: Hono<Env>, options: ClientOptions = {}) {
  const bindings = { incoming: { socket: { remoteAddress: options.address ?? '127.0.0.1' } } };

  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = !(body === undefined || body instanceof FormData || body instanceof Uint8Array);
    const response = await app.request(
      path,
      {
        method,
        body: isJson ? JSON.stringify(body) : (body as RequestInit['body']),
        headers: {
          ...(isJson && { 'Content-Type': 'application/json' }),
          ...options.headers,
          ...headers,
        },
      },
      bindings,
    );
    const text = await response.text();
    const hasJsonBody = text && response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? JSON.parse(text) : text,
    };
  }

  return {
    send,
    get: (path: string, headers = {}) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers = {}) => send('POST', path, body, headers),
    put: (path: string, body?: unknown, headers = {}) => send('PUT', path, body, headers),
    delete: (path: string, headers = {}) => send('DELETE', path, undefined, headers),
  };
}

export type TestClient = ReturnType<typeof createTestClient>;
