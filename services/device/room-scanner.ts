import type { ComponentType } from "react";
import type { ViewProps } from "react-native";

export const SCAN_INSTRUCTIONS = [
  "normal",
  "moveCloseToWall",
  "moveAwayFromWall",
  "slowDown",
  "turnOnLight",
  "lowTexture",
] as const;
export type ScanInstruction = (typeof SCAN_INSTRUCTIONS)[number];

export const SCAN_ERROR_CODES = [
  "deviceNotSupported",
  "deviceTooHot",
  "exceedSceneSizeLimit",
  "invalidARConfiguration",
  "worldTrackingFailure",
  "insufficientInput",
  "storageFull",
  "internalError",
] as const;
export type ScanErrorCode = (typeof SCAN_ERROR_CODES)[number];

export class RoomScanError extends Error {
  readonly code: ScanErrorCode;

  constructor(code: ScanErrorCode, options?: ErrorOptions) {
    super(`Room scan failed with code=${code}`, options);
    this.code = code;
  }
}

export interface ScanElementCounts {
  wallCount: number;
  doorCount: number;
  windowCount: number;
  objectCount: number;
}

export interface ScanListener {
  onInstruction(instruction: ScanInstruction): void;
  onElementCounts(counts: ScanElementCounts): void;
  /** The capture stopped by itself. finishRoom can still return the part captured so far. */
  onError(code: ScanErrorCode): void;
}

/** Temporary files in the cache directory. The caller moves or removes them. */
export interface ScannedRoomFiles {
  /** RoomPlan's CapturedRoom JSON, unchanged. */
  captureUri: string;
  /** RoomPlan's USDZ. */
  modelUri: string;
}

export interface RoomScanner {
  /** True with LiDAR and iOS 17 or later. */
  isSupported(): boolean;
  /** The live camera picture with RoomPlan's overlay. */
  CaptureView: ComponentType<ViewProps>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: ScanListener): () => void;
  /** Starts a capture. All rooms until stopSession share one AR session. */
  startRoom(): Promise<void>;
  /** Ends the capture and keeps the AR session. Rejects with RoomScanError, and can be repeated. */
  finishRoom(): Promise<ScannedRoomFiles>;
  /** Discards a running capture and releases the camera. */
  stopSession(): Promise<void>;
  /** Returns the URI of a temporary JPEG from the AR session. */
  takePhoto(): Promise<string>;
  /** Merges captures of one AR session. Returns the URI of a temporary CapturedStructure JSON. */
  mergeRooms(captureUris: string[]): Promise<string>;
  /** True on every iPhone and iPad, with or without LiDAR. */
  isQuickLookAvailable(): boolean;
  openQuickLook(usdzUri: string): Promise<void>;
}
