import { createBuilding } from "@/database/buildings";
import { createFloor } from "@/database/floors";
import type { Services } from "@/services/services";
import { DEMO_IDS } from "./ids";

export async function addDemoBuildings({ database }: Services): Promise<void> {
  createBuilding(database, {
    id: DEMO_IDS.lakeHouse,
    name: "Lake House",
    addressLabel: "Seeweg 4, Starnberg",
    type: "house",
    yearBuilt: 1974,
  });
  createBuilding(database, {
    id: DEMO_IDS.cityFlat,
    name: "City Flat",
    addressLabel: "Lindenstraße 12, München",
    type: "apartment",
    yearBuilt: 1998,
  });
  createFloor(database, {
    id: DEMO_IDS.lakeHouseBasement,
    buildingId: DEMO_IDS.lakeHouse,
    level: -1,
    label: "Basement",
  });
  createFloor(database, {
    id: DEMO_IDS.lakeHouseGround,
    buildingId: DEMO_IDS.lakeHouse,
    level: 0,
    label: "Ground",
  });
  createFloor(database, {
    id: DEMO_IDS.lakeHouseUpper,
    buildingId: DEMO_IDS.lakeHouse,
    level: 1,
    label: "Floor 1",
  });
  createFloor(database, {
    id: DEMO_IDS.cityFlatFloor,
    buildingId: DEMO_IDS.cityFlat,
    level: 2,
    label: "Floor 2",
  });
}
