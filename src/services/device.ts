export interface HapticService {
  playSelection(): void;
  playSuccess(): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SplashService {
  hide(): Promise<void>;
}

export interface AppConfiguration {
  /** Origin of the server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  platform: 'ios' | 'android';
}
