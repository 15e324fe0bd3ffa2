import simpleRestProvider from 'ra-data-simple-rest';

import { sendRequest } from './client.ts';

async function fetchJson(url: string, options: RequestInit = {}) {
  const response = await sendRequest(url, {
    ...options,
    headers: { 'Content-Type': 'application/json' },
  });
  const body = await response.text();
  return { status: response.status, headers: response.headers, body, json: JSON.parse(body) };
}

export const dataProvider = simpleRestProvider('/admin/api', fetchJson, 'X-Total-Count');
