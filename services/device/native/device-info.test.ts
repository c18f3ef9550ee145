import { createNativeDeviceInfo } from "@/services/device/native/device-info";

jest.mock("expo-localization", () => ({
  getLocales: () => [
    { languageCode: "es", regionCode: "US", currencyCode: "USD", measurementSystem: "us" },
    { languageCode: null },
    { languageCode: "de", regionCode: "DE", currencyCode: "EUR", measurementSystem: "metric" },
  ],
}));

test("region, currency and units come from the first locale", () => {
  expect(createNativeDeviceInfo()).toMatchObject({
    regionCode: "US",
    currencyCode: "USD",
    usesImperialUnits: true,
  });
});

test("languages keep the user's order", () => {
  expect(createNativeDeviceInfo().languageCodes).toEqual(["es", "de"]);
});
