import { listRooms } from "@/database/rooms";
import type { Room } from "@/database/schema/rooms";
import { MAX_CAPTURE_ELEMENTS, MAX_ROOM_WALLS, parseCapture } from "@/domain/capture/parse-capture";
import { CaptureError, type ParsedCapture, type ParsedRoom } from "@/domain/capture/types";
import { findFreePlacement } from "@/domain/floor-plan/free-placement";
import { suggestRoomName } from "@/domain/room-names";
import type { PickedFile } from "@/services/device/media-picker";
import { UserFacingError } from "@/services/errors";
import { type PlacedRoomInput, savePlacedRooms } from "@/services/rooms/save-rooms";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";

const MAX_FILE_MEGABYTES = 50;

async function readCaptureFile(
  services: Services,
  { uri, name }: PickedFile,
): Promise<ParsedCapture> {
  if (services.fileStore.getSize(uri) > MAX_FILE_MEGABYTES * 1_000_000) {
    throw new UserFacingError("capture.errors.fileTooLarge", {
      name,
      maxMegabytes: MAX_FILE_MEGABYTES,
    });
  }
  const json = await services.fileStore.readText(uri).catch(() => {
    throw new UserFacingError("capture.errors.invalidJson", { name });
  });
  try {
    return parseCapture(json);
  } catch (error) {
    if (!(error instanceof CaptureError)) throw error;
    const maxElements = getLocalization(services).formatters.formatNumber(MAX_CAPTURE_ELEMENTS, 0);
    throw new UserFacingError(`capture.errors.${error.reason}`, {
      name,
      maxElements,
      maxWalls: MAX_ROOM_WALLS,
    });
  }
}

/** Saves nothing. Rejects with a UserFacingError that names the first unusable file. */
export async function readCaptureFiles(
  services: Services,
  files: readonly PickedFile[],
): Promise<ParsedCapture[]> {
  const captures: ParsedCapture[] = [];
  for (const file of files) captures.push(await readCaptureFile(services, file));
  return captures;
}

/** The stories of one structure lie on top of each other in plan. */
function groupByStory(rooms: ParsedRoom[]): ParsedRoom[][] {
  const stories = new Set(rooms.map((room) => room.story));
  return [...stories].map((story) => rooms.filter((room) => room.story === story));
}

/**
 * Saves the accepted rooms of captures in one transaction and returns them. Each capture goes beside
 * the rooms before it. Low-coverage rooms are accepted only with keepEstimates.
 */
export function importCaptures(
  services: Services,
  floorId: string,
  captures: readonly ParsedCapture[],
  { keepEstimates }: { keepEstimates: boolean },
): Room[] {
  const { t } = getLocalization(services);
  const isAccepted = ({ quality }: ParsedRoom): boolean =>
    quality === "complete" || (quality === "lowCoverage" && keepEstimates);
  const floorRooms: Pick<Room, "name" | "outline" | "walls" | "placement">[] = listRooms(
    services.database,
    floorId,
  );
  const inputs: PlacedRoomInput[] = [];

  for (const group of captures.flatMap(({ rooms }) => groupByStory(rooms.filter(isAccepted)))) {
    const placement = findFreePlacement(
      group.map(({ geometry }) => geometry),
      floorRooms,
    );
    for (const parsedRoom of group) {
      const name = suggestRoomName(
        t,
        parsedRoom.roomType,
        floorRooms.map((room) => room.name),
      );
      inputs.push({ parsedRoom, name, placement });
      floorRooms.push({ ...parsedRoom.geometry, name, placement });
    }
  }
  return savePlacedRooms(services, floorId, inputs);
}
