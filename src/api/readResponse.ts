/** The result of dispatching an endpoint's `initiate`. */
export interface QueryRequest<Data> {
  unwrap(): Promise<Data>;
  unsubscribe(): void;
}

/**
 * Awaits `request`, and only then ends its subscription: when RTK Query collects an older response,
 * it aborts a request for the same arguments that has no subscriber.
 */
export async function readResponse<Data>(request: QueryRequest<Data>): Promise<Data> {
  try {
    return await request.unwrap();
  } finally {
    request.unsubscribe();
  }
}
