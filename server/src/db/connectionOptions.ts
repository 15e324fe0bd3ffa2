import type pg from 'pg';

export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  // With the system's default, a connection that a failover or a firewall dropped silently would
  // miss events for two hours.
  keepAliveInitialDelayMillis: 10_000,
};
