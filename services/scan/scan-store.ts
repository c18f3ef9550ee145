import { createStore, type StoreApi } from "zustand/vanilla";
import { createId } from "@/database/ids";
import type { Floor } from "@/database/schema/floors";
import type { Room } from "@/database/schema/rooms";
import {
  RoomScanError,
  type ScanElementCounts,
  type ScanErrorCode,
  type ScanInstruction,
} from "@/services/device/room-scanner";
import { isStorageFullError, UserFacingError } from "@/services/errors";
import { addPhoto } from "@/services/photos/photos";
import { storeDraft, type ScanDraft } from "@/services/scan/scan-draft";
import {
  finishCapture,
  mergeScannedRooms,
  saveScannedRoom,
  type FinishedCapture,
  type ScanScope,
} from "@/services/scan/scanned-rooms";
import type { Services } from "@/services/services";

export interface ScanFailure {
  code: ScanErrorCode;
  /** True if finishRoom can still save what was captured. */
  hasCapture: boolean;
}

type ScanStep =
  | { name: "starting" | "permissionDenied" | "capturing" | "processing" | "lowCoverage" }
  | { name: "naming"; room: Room }
  | ({ name: "failed" } & ScanFailure);

interface ScanState {
  step: ScanStep;
  /** Its scanSessionId changes after each saved room, and survives a rejected scan. */
  scope: ScanScope;
  instruction: ScanInstruction;
  counts: ScanElementCounts | null;
  draft: ScanDraft | null;
  /** Finishing now would save the room before the photo can be linked to it. */
  isTakingPhoto: boolean;
}

interface ScanActions {
  /** Asks for the camera and starts the first room. */
  openScanner(): Promise<void>;
  /** Starts the first room if the user has allowed the camera in the meantime. */
  recheckPermission(): Promise<void>;
  /** Continues the AR session, unless it has failed. Rejects like endSession, but still starts. */
  startRoom(): Promise<void>;
  /** Saves the room at once if its scan is complete. */
  finishRoom(): Promise<void>;
  keepEstimate(): void;
  takePhoto(): Promise<void>;
  setDraft(draft: ScanDraft | null): void;
  /** Stores and closes the draft. Returns false if it is invalid and stays open. */
  saveDraft(): boolean;
  /** Ends the AR session and merges its rooms. If that rejects, the rooms keep their placements. */
  endSession(): Promise<void>;
  closeScanner(): Promise<void>;
}

export type ScanStore = StoreApi<ScanState & ScanActions>;

function getErrorCode(error: unknown): ScanErrorCode {
  if (error instanceof RoomScanError) return error.code;
  return isStorageFullError(error) ? "storageFull" : "internalError";
}

/** Holds the state of one visit to the Scan screen. */
export function createScanStore(services: Services, floor: Floor): ScanStore {
  const { roomScanner, cameraPermission, fileStore, haptics } = services;
  let unsubscribe: (() => void) | null = null;
  let unsavedCapture: FinishedCapture | null = null;
  let sessionRooms: Room[] = [];
  let hasSessionFailed = false;

  function discardCapture(): void {
    if (unsavedCapture) fileStore.remove(unsavedCapture.modelUri);
    unsavedCapture = null;
  }

  return createStore<ScanState & ScanActions>((set, get) => {
    function saveCapture(capture: FinishedCapture): void {
      const { scope } = get();
      // The rooms of one AR session share their coordinates, and so their placement.
      const room = saveScannedRoom(services, scope, capture, sessionRooms[0]?.placement);
      sessionRooms.push(room);
      discardCapture();
      haptics.playEffect("save");
      set({ step: { name: "naming", room }, scope: { ...scope, scanSessionId: createId() } });
    }

    function setFailure(code: ScanErrorCode, hasCapture: boolean): void {
      // Only an incomplete scan leaves the AR session's coordinates valid.
      if (code !== "insufficientInput") hasSessionFailed = true;
      set({ step: { name: "failed", code, hasCapture } });
    }

    async function startCapture(): Promise<void> {
      // The screen may have closed during the permission prompt or a merge.
      if (!unsubscribe) return;
      discardCapture();
      set({ step: { name: "capturing" }, instruction: "normal", counts: null });
      await roomScanner.startRoom().catch((error) => setFailure(getErrorCode(error), false));
    }

    return {
      step: { name: "starting" },
      scope: { buildingId: floor.buildingId, floorId: floor.id, scanSessionId: createId() },
      instruction: "normal",
      counts: null,
      draft: null,
      isTakingPhoto: false,

      async openScanner() {
        unsubscribe = roomScanner.subscribe({
          onInstruction: (instruction) => set({ instruction }),
          onElementCounts: (counts) => set({ counts }),
          onError(code) {
            const { step, counts } = get();
            if (step.name === "capturing") setFailure(code, Boolean(counts?.wallCount));
          },
        });
        if (await cameraPermission.requestAccess()) await get().startRoom();
        else set({ step: { name: "permissionDenied" } });
      },

      async recheckPermission() {
        const isGranted = await cameraPermission.isGranted();
        if (isGranted && get().step.name === "permissionDenied") await get().startRoom();
      },

      async startRoom() {
        if (!hasSessionFailed) return startCapture();
        set({ step: { name: "starting" }, instruction: "normal", counts: null });
        await get().endSession().finally(startCapture);
      },

      async finishRoom() {
        set({ step: { name: "processing" } });
        try {
          unsavedCapture ??= await finishCapture(services);
          // The user may have canceled the scan while the room was being processed.
          if (!unsubscribe) discardCapture();
          else if (unsavedCapture.parsedRoom.quality === "complete") saveCapture(unsavedCapture);
          else set({ step: { name: "lowCoverage" } });
        } catch (error) {
          const code = getErrorCode(error);
          setFailure(code, unsavedCapture !== null || code === "storageFull");
        }
      },

      keepEstimate() {
        if (unsavedCapture) saveCapture(unsavedCapture);
      },

      async takePhoto() {
        set({ isTakingPhoto: true });
        try {
          const uri = await roomScanner.takePhoto();
          await addPhoto(services, get().scope, { uri, name: "photo.jpg", takenAt: null });
          haptics.playEffect("save");
        } finally {
          set({ isTakingPhoto: false });
        }
      },

      setDraft: (draft) => set({ draft }),

      saveDraft() {
        const { scope, draft } = get();
        const error = draft && storeDraft(services, scope, draft);
        set({ draft: draft && error ? { ...draft, error } : null });
        return !error;
      },

      async endSession() {
        const rooms = sessionRooms;
        sessionRooms = [];
        hasSessionFailed = false;
        discardCapture();
        await roomScanner.stopSession();
        if (rooms.length < 2) return;
        await mergeScannedRooms(services, rooms).catch(() => {
          throw new UserFacingError("scan.mergeFailed");
        });
      },

      closeScanner() {
        unsubscribe?.();
        unsubscribe = null;
        return get().endSession();
      },
    };
  });
}
