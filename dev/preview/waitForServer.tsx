import type { Root } from 'react-dom/client';

import { waitForDuration } from '../fakes/wait';

const POLL_INTERVAL_MS = 1000;

async function isServerHealthy(): Promise<boolean> {
  return (await fetch('/api/health')).ok;
}

/** Shows a notice in `root` until the server is healthy. Its first start imports a region. */
export async function waitForServer(root: Root): Promise<void> {
  while (!(await isServerHealthy())) {
    root.render(
      <main id="server-notice">
        <h1>Waiting for the server…</h1>
        <p>Its first start takes a moment. If this page stays, check the terminal.</p>
        <a href="?api=fixture">Use the fixture API instead</a>
      </main>,
    );
    await waitForDuration(POLL_INTERVAL_MS);
  }
}
