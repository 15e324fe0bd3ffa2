/** Periodic work that the operating system runs while the app is not in the foreground. */
export interface BackgroundTaskService {
  setEnabled(isEnabled: boolean): Promise<void>;
}
