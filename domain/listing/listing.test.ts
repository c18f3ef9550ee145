import { getListedLocation } from "@/domain/listing/listing";

test.each([
  ["Seeweg 4", "Starnberg", "Seeweg 4, Starnberg"],
  ["Seeweg 4, 82319 Starnberg", "starnberg", "Seeweg 4, 82319 Starnberg"],
  ["Berliner Allee 2", "Berlin", "Berliner Allee 2, Berlin"],
  ["Seeweg 4", null, "Seeweg 4"],
  [null, "Starnberg", "Starnberg"],
])("the shown address %j in %j is listed as %j", (addressLabel, locality, expectedLocation) => {
  expect(getListedLocation({ isStreetShown: true, locality }, { addressLabel })).toBe(
    expectedLocation,
  );
});
