import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { expect, onTestFinished, test } from 'vitest';

import { AirNowForecastSource, type DownloadLimits } from './AirNowForecastSource.ts';
import { createReportingAreaLine, TEST_AREA } from './testing/createReportingAreaLine.ts';

type Responder = (response: ServerResponse) => void;

const sendFile: Responder = (response) =>
  response.writeHead(200, { ETag: '"v1"' }).end(createReportingAreaLine());

function createStatusResponder(status: number): Responder {
  return (response) => response.writeHead(status).end();
}

/** Starts a loopback server that uses each of `responders` in turn, and then repeats the last. */
async function startSource(responders: Responder[], limits: Partial<DownloadLimits> = {}) {
  const requests: IncomingHttpHeaders[] = [];
  const server = createServer((request, response) => {
    const respond = responders[Math.min(requests.length, responders.length - 1)];
    requests.push(request.headers);
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/reportingarea.dat`;
  const source = new AirNowForecastSource(url, TEST_AREA, { retryDelayMs: 0, ...limits });
  return { source, requests };
}

test('returns the previous forecasts when the ETag is unchanged', async () => {
  const { source, requests } = await startSource([sendFile, createStatusResponder(304)]);
  await source.fetchForecasts();

  expect(await source.fetchForecasts()).toMatchObject([{ aqi: 84 }]);
  expect(requests.map((headers) => headers['if-none-match'])).toEqual([undefined, '"v1"']);
});

test('does not keep the ETag of a malformed file', async () => {
  const { source, requests } = await startSource([
    (response) => response.writeHead(200, { ETag: '"malformed"' }).end('<html></html>'),
    sendFile,
  ]);
  await expect(source.fetchForecasts()).rejects.toThrow('no row is for the area');

  await source.fetchForecasts();

  expect(requests[1]['if-none-match']).toBeUndefined();
});

test('retries after a server error and a dropped connection', async () => {
  const { source } = await startSource([
    createStatusResponder(503),
    (response) => response.destroy(),
    sendFile,
  ]);

  expect(await source.fetchForecasts()).toMatchObject([{ aqi: 84 }]);
});

test('reports the status after three failed attempts', async () => {
  const { source, requests } = await startSource([createStatusResponder(500)]);

  await expect(source.fetchForecasts()).rejects.toThrow('HTTP status 500');
  expect(requests).toHaveLength(3);
});

test('does not retry a 404', async () => {
  const { source, requests } = await startSource([createStatusResponder(404)]);

  await expect(source.fetchForecasts()).rejects.toThrow('HTTP status 404');
  expect(requests).toHaveLength(1);
});

test('times out when the body stalls', async () => {
  const { source } = await startSource([(response) => response.write('07/14/26|')], {
    timeoutMs: 50,
  });

  await expect(source.fetchForecasts()).rejects.toThrow('timed out after 0.05 s');
});

test('refuses a file that exceeds the size limit after decompression', async () => {
  const body = gzipSync('x'.repeat(100_000));
  const { source } = await startSource(
    [(response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body)],
    { maxBytes: 1000 },
  );

  await expect(source.fetchForecasts()).rejects.toThrow('larger than the limit of 1000 bytes');
});

test('stops a download when the caller aborts', async () => {
  const controller = new AbortController();
  const { source, requests } = await startSource([() => controller.abort(new Error('Shutdown'))]);

  await expect(source.fetchForecasts(controller.signal)).rejects.toThrow('Shutdown');
  expect(requests).toHaveLength(1);
});
