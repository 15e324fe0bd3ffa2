export type Unsubscribe = () => void;

/** `undetermined` means that a request still shows the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
