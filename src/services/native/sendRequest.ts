function readHeaders(xhr: XMLHttpRequest): Headers {
  const headers = new Headers();
  for (const [, name, value] of xhr.getAllResponseHeaders().matchAll(/^([\w-]+): *(.*)$/gm)) {
    headers.append(name, value);
  }
  return headers;
}

/**
 * Replaces `fetch` for text requests. React Native's `fetch` delivers its result through a timer,
 * and Android suspends timers while the app is in the background, so the background alert check
 * would never receive its response.
 */
export async function sendRequest(request: Request): Promise<Response> {
  const body = await request.text();
  if (request.signal.aborted) {
    throw new Error('The request was aborted.');
  }

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.onload = () => {
      const init = { status: xhr.status, headers: readHeaders(xhr) };
      resolve(new Response(xhr.responseText || null, init));
    };
    xhr.onerror = () => reject(new TypeError('The network request failed.'));
    xhr.ontimeout = () => reject(new TypeError('The network request timed out.'));
    xhr.onabort = () => reject(new Error('The request was aborted.'));
    request.signal.addEventListener('abort', () => xhr.abort());

    xhr.open(request.method, request.url);
    request.headers.forEach((value: string, name: string) => xhr.setRequestHeader(name, value));
    xhr.send(body || null);
  });
}
