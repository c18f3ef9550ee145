import { i18n } from "@/config/i18n";
import { DEMO_LISTING } from "@/dev/demo/listing";
import { createFormatters } from "@/domain/formatters";
import { createListingFormValues, createListingSchema } from "@/domain/listing/listing-form";

const SAVED_INPUT = { ...DEMO_LISTING, yearBuilt: 1974 };

function parseForm(step, changes, { language = "en", unitSystem = "metric" } = {}) {
  const formatters = createFormatters({ language, unitSystem });
  const values = createListingFormValues(SAVED_INPUT, "EUR", formatters);
  const schema = createListingSchema(i18n.getFixedT("en"), formatters);
  return schema.safeParse({ ...values, [step]: { ...values[step], ...changes } });
}

test.each(["en", "de"])("an unchanged form gives the saved listing in %s", (language) => {
  expect(parseForm("offer", {}, { language }).data).toEqual(SAVED_INPUT);
});

test.each(["128,5", "128.5", " 128,50 "])("the living area %j is 128.5 m²", (livingArea) => {
  expect(parseForm("offer", { livingArea }).data.livingAreaM2).toBe(128.5);
});

test("a living area typed in ft² is stored in m²", () => {
  const { data } = parseForm("offer", { livingArea: "1,076.39" }, { unitSystem: "imperial" });

  expect(data.livingAreaM2).toBeCloseTo(100);
});

test.each([
  ["offer", { headline: "  " }, "Enter a headline."],
  [
    "offer",
    { price: { text: "-5", currency: "EUR" } },
    "Enter an amount above zero, or leave it empty.",
  ],
  ["offer", { livingArea: "about 90" }, "Enter only the number, with at most two decimal places."],
  ["offer", { roomCount: "0" }, "Enter a value from 1 to 1,000."],
  ["media", { photoIds: Array(41).fill("id") }, "Choose at most 40 photos."],
  ["energy", { finalEnergy: "18000" }, "Enter a value from 0 to 2,000."],
  ["energy", { certificateDate: "2999-01-01" }, "This date is in the future."],
  ["contact", { contactPhone: "123" }, "Enter a number with 6 to 20 digits and no letters."],
  ["contact", { contactEmail: "anna@" }, "Enter an address such as name@example.com."],
])("invalid input in the %s step gets its message (case %#)", (step, changes, message) => {
  expect(parseForm(step, changes).error.issues).toMatchObject([
    { path: [step, ...Object.keys(changes)], message },
  ]);
});

test("an unavailable certificate discards the hidden fields", () => {
  const { data } = parseForm("energy", { certificateType: "unavailable", finalEnergy: "abc" });

  expect(data).toMatchObject({ finalEnergy: null, energyClass: null, certificateDate: null });
});

test("an unavailable certificate keeps the year built", () => {
  expect(parseForm("energy", { certificateType: "unavailable" }).data.yearBuilt).toBe(1974);
});
