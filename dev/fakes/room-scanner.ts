import { writeCacheFile } from "@/dev/fakes/cache-files";
import type { Simulation } from "@/dev/fakes/environment";
import {
  buildCapturedRoom,
  buildCapturedStructure,
  type RoomSpecification,
} from "@/dev/fakes/roomplan-json";
import { SAMPLE_ROOMS } from "@/dev/fakes/sample-rooms";
import { renderPicture } from "@/dev/pictures";
import { createUsdzArchive } from "@/domain/export/usdz/usdz-archive";
import type { Placement } from "@/domain/geometry/types";
import type { FileStore } from "@/services/device/file-store";
import {
  RoomScanError,
  type RoomScanner,
  type ScanErrorCode,
  type ScanListener,
} from "@/services/device/room-scanner";

/** On a phone without LiDAR, the fake scanner writes to the native file store. */
export interface ScannerEnvironment {
  fileStore: FileStore;
  simulation: Simulation;
}

export interface FakeRoom extends RoomSpecification {
  /** The placement after merging. Defaults to placement. */
  mergedPlacement?: Placement;
}

export interface FakeRoomScanner extends RoomScanner {
  /** Sets the outcome of the next finishRoom. By default it is the next of SAMPLE_ROOMS. */
  queueResult(result: FakeRoom | ScanErrorCode): void;
  /** Calls notify with every subscribed listener. */
  emitEvent(notify: (listener: ScanListener) => void): void;
  isSessionRunning(): boolean;
}

/** The distance between repetitions of SAMPLE_ROOMS within one session. */
const SAMPLE_SPACING_M = 7.04;
const TWO_WALLS_ONLY = { wallIndexes: [0, 3], openings: [] };

function getSampleRoom(roomIndex: number): RoomSpecification {
  const room = SAMPLE_ROOMS[roomIndex % SAMPLE_ROOMS.length];
  const { x = 0, y = 0 } = room.placement ?? {};
  const offsetM = Math.floor(roomIndex / SAMPLE_ROOMS.length) * SAMPLE_SPACING_M;
  return { ...room, placement: { x: x + offsetM, y, rotation: 0 } };
}

/** A USDZ that holds only the room's floor. */
function buildFloorModel({ outline }: RoomSpecification): Uint8Array {
  return createUsdzArchive(`#usda 1.0
(
    defaultPrim = "Floor"
    metersPerUnit = 1
    upAxis = "Y"
)
def Mesh "Floor"
{
    int[] faceVertexCounts = [${outline.length}]
    int[] faceVertexIndices = [${outline.map((_, index) => index).join(", ")}]
    point3f[] points = [${outline.map(({ x, y }) => `(${x}, 0, ${-y})`).join(", ")}]
    uniform token subdivisionScheme = "none"
}
`);
}

export function createFakeRoomScanner({
  fileStore,
  simulation,
}: ScannerEnvironment): FakeRoomScanner {
  const listeners = new Set<ScanListener>();
  const queuedResults: (FakeRoom | ScanErrorCode)[] = [];
  const roomsByJson = new Map<string, FakeRoom>();
  let sessionState: "stopped" | "capturing" | "betweenRooms" = "stopped";
  let sessionRoomCount = 0;

  return {
    isSupported: () => simulation.getState().hasLidar,
    CaptureView: () => null,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async startRoom() {
      sessionState = "capturing";
    },

    async finishRoom() {
      if (sessionState !== "capturing") throw new RoomScanError("internalError");
      if (simulation.getState().isStorageFull) throw new RoomScanError("storageFull");
      sessionState = "betweenRooms";

      const missingWalls = simulation.getState().isScanIncomplete && TWO_WALLS_ONLY;
      const result = queuedResults.shift() ?? {
        ...getSampleRoom(sessionRoomCount),
        ...missingWalls,
      };
      if (typeof result === "string") throw new RoomScanError(result);

      const room = { roomIndex: sessionRoomCount++, ...result };
      const json = JSON.stringify(buildCapturedRoom(room));
      roomsByJson.set(json, room);
      return {
        captureUri: writeCacheFile(fileStore, "room.json", json),
        modelUri: writeCacheFile(fileStore, "room.usdz", buildFloorModel(room)),
      };
    },

    async stopSession() {
      sessionState = "stopped";
      sessionRoomCount = 0;
    },

    takePhoto: async () => writeCacheFile(fileStore, "photo.jpg", renderPicture("livingRoom", 160)),

    async mergeRooms(captureUris) {
      const captures = await Promise.all(captureUris.map((uri) => fileStore.readText(uri)));
      const rooms = captures.map((json) => {
        const room = roomsByJson.get(json);
        if (!room) throw new RoomScanError("internalError");
        return { ...room, placement: room.mergedPlacement ?? room.placement };
      });
      const structureJson = JSON.stringify(buildCapturedStructure(rooms));
      return writeCacheFile(fileStore, "structure.json", structureJson);
    },

    isQuickLookAvailable: () => true,
    openQuickLook: async () => {},

    queueResult(result) {
      queuedResults.push(result);
    },
    emitEvent: (notify) => listeners.forEach(notify),
    isSessionRunning: () => sessionState !== "stopped",
  };
}
