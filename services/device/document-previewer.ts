export interface DocumentPreviewer {
  /** Shows the file at uri in the system's viewer. Resolves to "noViewer" if no app handles mimeType. */
  openDocument(uri: string, mimeType: string): Promise<"opened" | "noViewer">;
}
