import { DEMO_LISTING } from "@/dev/demo/listing";
import { listMissingFields } from "@/domain/listing/missing-fields";

const BUILDING = { type: "house", addressLabel: "Seeweg 4, Starnberg", yearBuilt: 1974 };

function listAllMissingFields(changes, building = BUILDING) {
  return Object.values(listMissingFields({ ...DEMO_LISTING, ...changes }, building)).flat();
}

test.each([
  [{}, []],
  [{ livingAreaM2: null, energyClass: null }, ["livingArea", "energyClass"]],
  [{ finalEnergy: 0 }, []],
  [{ certificateType: "unavailable", finalEnergy: null }, []],
  [{ locality: null }, ["location"]],
  [{ locality: null, isStreetShown: true }, []],
  [{ contactPhone: null }, []],
  [{ contactPhone: null, contactEmail: null }, ["contactMethod"]],
])("a listing with %j lacks %j", (changes, expectedFields) => {
  expect(listAllMissingFields(changes)).toEqual(expectedFields);
});

test("a certificate also needs the building's year", () => {
  expect(listAllMissingFields({}, { ...BUILDING, yearBuilt: null })).toEqual(["yearBuilt"]);
});
