export interface CameraPermission {
  /** Reads the current state without prompting. */
  isGranted(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Resolves to true if granted. */
  requestAccess(): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
