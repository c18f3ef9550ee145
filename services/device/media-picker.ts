/** A temporary copy in the cache directory. The caller moves or removes it. */
export interface PickedFile {
  uri: string;
  /** The original file name. Pickers misreport size and type, so read those from the file. */
  name: string;
}

export interface PickedImage extends PickedFile {
  /** The camera's time as a UTC ISO string, or null if the file has none. */
  takenAt: string | null;
}

export type CameraResult =
  { status: "picked"; image: PickedImage } | { status: "canceled" } | { status: "denied" };

export interface MediaPicker {
  /** Requests the camera permission, then opens the system camera. */
  takePhoto(): Promise<CameraResult>;
  /** Needs no permission. Resolves to [] if the user cancels. */
  pickLibraryImages(options?: { maxCount?: number }): Promise<PickedImage[]>;
  /** Offers every type unless mimeTypes is given. Resolves to [] if the user cancels. */
  pickFiles(options: { allowsMultiple: boolean; mimeTypes?: string[] }): Promise<PickedFile[]>;
  /** Returns, once, the images whose picker outlived the Android activity that opened it. */
  getPendingImages(): Promise<PickedImage[]>;
}
