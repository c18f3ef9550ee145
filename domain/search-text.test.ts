import { createExcerpt, createSearchMatcher } from "@/domain/search-text";

function isMatch(query, text) {
  return createSearchMatcher(query)(text);
}

describe.each(["NFC", "NFD"])("text in Unicode form %s", (form) => {
  test.each(["kuche", "Kueche", "KÜCHE", "Küche".normalize("NFD")])("%s finds Küche", (query) => {
    expect(isMatch(query, "Neue Küche".normalize(form))).toBe(true);
  });
});

test.each([
  ["Küche", "Rechnung Kueche"],
  ["kuche", "Rechnung Kueche"],
  ["strasse", "Seestraße 12"],
  ["einbau", "Elektroeinbau"],
  ["  service   boiler ", "Boiler service"],
  ["tenant’s", "Tenant's key"],
  ["19%", "19% VAT"],
  ['1/2"', "Valve 1/2”"],
])("%j finds %j", (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each(["%", "_", "b_iler", ".*", "'", "boiler roof"])("%j does not find Boiler", (query) => {
  expect(isMatch(query, "Boiler")).toBe(false);
});

test("createExcerpt starts three words before a late match", () => {
  expect(createExcerpt("Die alten Fliesen\nin der Küche bleiben", "kueche")).toBe(
    "…Fliesen in der Küche bleiben",
  );
});

test("createExcerpt returns null without a match", () => {
  expect(createExcerpt("New tiles", "boiler")).toBeNull();
});
