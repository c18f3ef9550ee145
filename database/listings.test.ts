import { deleteBuildingRow } from "@/database/buildings";
import { deleteFloorRow } from "@/database/floors";
import { findListing, saveListing } from "@/database/listings";
import { deletePhotoRow } from "@/database/photos";
import { DEMO_LISTING } from "@/dev/demo/listing";
import { storeTestPhoto } from "@/dev/testing/test-property";
import { createTestFloor } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";

let database;
let buildingId;
let listing;

beforeEach(async () => {
  const services = await createTestServices();
  database = services.database;
  const floor = createTestFloor(database);
  buildingId = floor.buildingId;
  const photoIds = ["A", "B", "C"].map((caption) => storeTestPhoto(services, floor, caption).id);
  listing = { ...DEMO_LISTING, photoIds, floorIds: [floor.id] };
  saveListing(database, buildingId, listing);
});

test("saving again replaces the fields and the photo order", () => {
  const changedListing = { ...listing, headline: "New", photoIds: [...listing.photoIds].reverse() };

  saveListing(database, buildingId, changedListing);

  expect(findListing(database, buildingId)).toMatchObject(changedListing);
});

test("a failed save keeps the previous listing", () => {
  expect(() => saveListing(database, buildingId, { ...listing, photoIds: ["unknown"] })).toThrow();

  expect(findListing(database, buildingId)).toMatchObject(listing);
});

test("deleting the cover photo makes the next photo the cover", () => {
  deletePhotoRow(database, listing.photoIds[0]);

  expect(findListing(database, buildingId).photoIds).toEqual(listing.photoIds.slice(1));
});

test("deleting a floor removes it from the listing", () => {
  deleteFloorRow(database, listing.floorIds[0]);

  expect(findListing(database, buildingId).floorIds).toEqual([]);
});

test("deleting the building deletes its listing", () => {
  deleteBuildingRow(database, buildingId);

  expect(findListing(database, buildingId)).toBeUndefined();
});
