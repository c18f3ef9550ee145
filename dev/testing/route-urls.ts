import { readdirSync } from "node:fs";
import { eq } from "drizzle-orm";
import type { Database } from "@/database/database";
import { documents } from "@/database/schema/documents";
import { handoverPhotos } from "@/database/schema/handovers";
import { inquiryPhotos } from "@/database/schema/inquiries";
import { notes } from "@/database/schema/notes";
import { DEMO_HANDOVER_IDS } from "@/dev/demo/handovers";
import { DEMO_IDS } from "@/dev/demo/ids";
import { DEMO_INQUIRY_IDS } from "@/dev/demo/inquiry-statuses";
import { DEMO_PHOTO_IDS } from "@/dev/demo/notes-and-photos";
import { DEMO_EVENT_IDS } from "@/dev/demo/timeline";
import { DEMO_GUTTERS_TASK_ID } from "@/dev/demo/upkeep";

/** Returns each route's URL pattern, such as /floors/[floorId]/scan. */
export function listRoutePatterns(): string[] {
  return readdirSync("app", { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".tsx") && !filePath.endsWith("_layout.tsx"))
    .map((filePath) => `/${filePath.replace(/\(\w+\)\//, "").replace(/(\/?index)?\.tsx$/, "")}`);
}

/** Returns the URL that opens the route with the given pattern on a record of the demo portfolio. */
export function getRouteUrl(database: Database, pattern: string): string {
  const [handoverPhoto] = database.select().from(handoverPhotos).all();
  const [inquiryPhoto] = database.select().from(inquiryPhotos).all();
  const specialUrls: Partial<Record<string, string>> = {
    "/+not-found": "/no-such-route",
    "/notes/new": `/notes/new?floorId=${DEMO_IDS.lakeHouseGround}`,
    "/handovers/[handoverId]": `/handovers/${DEMO_HANDOVER_IDS.moveIn}`,
    "/handovers/[handoverId]/sign": `/handovers/${DEMO_HANDOVER_IDS.moveOut}/sign?party=tenant`,
    "/handovers/[handoverId]/photos/[photoId]": `/handovers/${handoverPhoto.handoverId}/photos/${handoverPhoto.id}`,
    "/inquiries/[inquiryId]/edit": `/inquiries/${DEMO_INQUIRY_IDS.draft}/edit`,
    "/inquiries/[inquiryId]/photo": `/inquiries/${inquiryPhoto.inquiryId}/photo?photoId=${inquiryPhoto.id}`,
  };
  const idsByParameter: Record<string, string> = {
    buildingId: DEMO_IDS.lakeHouse,
    documentId: database
      .select()
      .from(documents)
      .where(eq(documents.mimeType, "image/jpeg"))
      .all()[0].id,
    eventId: DEMO_EVENT_IDS.boiler,
    floorId: DEMO_IDS.lakeHouseGround,
    handoverId: DEMO_HANDOVER_IDS.moveOut,
    inquiryId: DEMO_INQUIRY_IDS.scheduled,
    noteId: database.select().from(notes).all()[0].id,
    photoId: DEMO_PHOTO_IDS.kitchen,
    roomId: DEMO_IDS.livingRoom,
    taskId: DEMO_GUTTERS_TASK_ID,
  };
  return (
    specialUrls[pattern] ??
    pattern.replace(/\[(\w+)\]/g, (_match, name: string) => idsByParameter[name])
  );
}
