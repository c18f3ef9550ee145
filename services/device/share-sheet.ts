export interface SharedFile {
  uri: string;
  mimeType: string;
}

export interface ShareSheet {
  /**
   * Opens the system share sheet. On iOS the promise never settles if the user picks a target and
   * then cancels in it, so no screen state may wait for it.
   */
  shareFile(file: SharedFile): Promise<void>;
}
