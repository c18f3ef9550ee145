import type { Room } from "@/database/schema/rooms";
import { parseCapture } from "@/domain/capture/parse-capture";
import type { ParsedRoom } from "@/domain/capture/types";
import type { Services } from "@/services/services";
import { getFileUri } from "@/services/storage/stored-files";

/** Returns room as it was scanned, in the same room coordinates. */
export async function readRawCapture(services: Services, room: Room): Promise<ParsedRoom> {
  if (!room.rawCapturePath) throw new Error(`Room id=${room.id} has no rawCapturePath.`);
  const json = await services.fileStore.readText(getFileUri(services, room.rawCapturePath));
  return parseCapture(json).rooms[0];
}
