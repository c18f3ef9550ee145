import { saveListing } from "@/database/listings";
import { DEMO_LISTING } from "@/dev/demo/listing";
import { createTestProperty } from "@/dev/testing/test-property";
import { createTestServices } from "@/dev/testing/test-services";
import { createListingPdf } from "@/services/listing/listing-pdf";

async function printListing(changes = {}) {
  const services = await createTestServices();
  const { building, floor, photo } = createTestProperty(services);
  saveListing(services.database, building.id, {
    ...DEMO_LISTING,
    photoIds: [photo.id],
    floorIds: [floor.id],
    ...changes,
  });
  const { uri, fileName } = await createListingPdf(services, building.id);
  return `${fileName}\n${await services.fileStore.readText(uri)}`;
}

test.each(["€890,000<", "128 m²", "112.5 kWh/(m²·a)", "anna.berger@example.com", "Study"])(
  "the exposé shows %s",
  async (expectedText) => {
    expect(await printListing()).toContain(expectedText);
  },
);

test("the exposé has no note, caption, document, event or cost", async () => {
  expect(await printListing()).not.toMatch(
    /Spare key|South facade|Boiler invoice|Roof repaired|4,321\.09|876\.54/,
  );
});

test("a hidden street also hides the building's name", async () => {
  expect(await printListing({ isStreetShown: false })).not.toMatch(/Seeweg|Lake House/);
});

test("the street is shown on request", async () => {
  expect(await printListing({ isStreetShown: true })).toContain("Seeweg 4, Starnberg");
});

test("an empty living area is not replaced by the floor area", async () => {
  expect(await printListing({ livingAreaM2: null })).not.toContain("Living area");
});

test("unselected floors and photos are left out", async () => {
  expect(await printListing({ photoIds: [], floorIds: [] })).not.toMatch(/<img|<svg/);
});

test("an unavailable certificate is stated", async () => {
  expect(await printListing({ certificateType: "unavailable" })).toContain("not yet available");
});

test.each([
  [125050, "EUR", "€1,250.50<"],
  [45000000, "JPY", "¥45,000,000<"],
])(
  "%d minor units of %s keep their significant digits",
  async (priceMinor, currency, expectedText) => {
    expect(await printListing({ priceMinor, currency })).toContain(expectedText);
  },
);
