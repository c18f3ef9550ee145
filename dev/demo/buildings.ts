import { createBuilding } from "@/database/buildings";
import { createFloor } from "@/database/floors";
import { createId } from "@/database/ids";
import { createRoom } from "@/database/rooms";
import type { Floor, NewFloor } from "@/database/schema/floors";
import type { NewRoom } from "@/database/schema/rooms";
import { CITY_FLAT_LAYOUT } from "@/dev/demo/city-flat-layout";
import { type FloorLayout, type RoomLayout, captureRoomLayout } from "@/dev/demo/floor-layout";
import { DEMO_IDS } from "@/dev/demo/ids";
import { BASEMENT_LAYOUT, GROUND_LAYOUT, UPPER_LAYOUT } from "@/dev/demo/lake-house-layouts";
import { IDENTITY_PLACEMENT } from "@/domain/geometry/placements";
import { measureGeometry } from "@/domain/rooms";
import type { Services } from "@/services/services";
import { buildFilePath, storeFiles } from "@/services/storage/stored-files";

function addDemoRoom(
  services: Services,
  floor: Floor,
  layout: FloorLayout,
  room: RoomLayout,
): void {
  const { id = createId(), name, roomType, captureMethod } = room;
  const { geometry, rawJson } = captureRoomLayout(layout, room);
  const path = buildFilePath(floor.buildingId, "rooms", `${id}.json`);
  const hasScan = captureMethod !== "drawn";
  const row: NewRoom = {
    ...measureGeometry(geometry),
    id,
    floorId: floor.id,
    name,
    roomType,
    captureMethod,
    placement: IDENTITY_PLACEMENT,
    rawCapturePath: hasScan ? path : null,
    scannedAt: hasScan ? floor.createdAt : null,
  };
  storeFiles(services, hasScan ? [{ path, content: rawJson }] : [], (transaction) =>
    createRoom(transaction, row),
  );
}

function addDemoFloor(services: Services, layout: FloorLayout, values: NewFloor): void {
  const floor = createFloor(services.database, values);
  for (const room of layout.rooms) addDemoRoom(services, floor, layout, room);
}

function addLakeHouse(services: Services): void {
  const { id: buildingId } = createBuilding(services.database, {
    id: DEMO_IDS.lakeHouse,
    name: "Lake House",
    addressLabel: "Seeweg 4, Starnberg",
    type: "house",
    yearBuilt: 1974,
  });
  // The basement covers only the north of the house, so automatic centering would misplace it.
  addDemoFloor(services, BASEMENT_LAYOUT, {
    id: DEMO_IDS.lakeHouseBasement,
    buildingId,
    level: -1,
    label: "Basement",
    placement: IDENTITY_PLACEMENT,
  });
  addDemoFloor(services, GROUND_LAYOUT, {
    id: DEMO_IDS.lakeHouseGround,
    buildingId,
    level: 0,
    label: "Ground",
    placement: IDENTITY_PLACEMENT,
  });
  addDemoFloor(services, UPPER_LAYOUT, {
    id: DEMO_IDS.lakeHouseUpper,
    buildingId,
    level: 1,
    label: "Floor 1",
  });
}

function addCityFlat(services: Services): void {
  const { id: buildingId } = createBuilding(services.database, {
    id: DEMO_IDS.cityFlat,
    name: "City Flat",
    addressLabel: "Lindenstraße 12, München",
    type: "apartment",
    yearBuilt: 1998,
  });
  addDemoFloor(services, CITY_FLAT_LAYOUT, {
    id: DEMO_IDS.cityFlatFloor,
    buildingId,
    level: 2,
    label: "Floor 2",
  });
}

export async function addDemoBuildings(services: Services): Promise<void> {
  addLakeHouse(services);
  addCityFlat(services);
}
