import { deserialize, serialize } from 'node:v8';

/**
 * A value serialized into shared memory. The main thread passes it between worker threads without
 * copying or decoding it. `valueType` exists for type checking only.
 */
export type SharedValue<Value> = SharedArrayBuffer & { valueType?: Value };

export function allocateSharedBytes(byteCount: number): Uint8Array<SharedArrayBuffer> {
  return new Uint8Array(new SharedArrayBuffer(byteCount));
}

export function shareValue<Value>(value: Value): SharedValue<Value> {
  const serializedBytes = serialize(value);
  const sharedBytes = allocateSharedBytes(serializedBytes.length);
  sharedBytes.set(serializedBytes);
  return sharedBytes.buffer;
}

/** Typed arrays in the result may be views of the shared memory, so they must not be changed. */
export function readSharedValue<Value>(sharedValue: SharedValue<Value>): Value {
  return deserialize(Buffer.from(sharedValue));
}
