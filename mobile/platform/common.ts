export type Unsubscribe = () => void;

/** `denied` means that the system no longer prompts, so only its settings page can grant access. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
