import { createPhoneUri } from "@/domain/trades/companies";

test.each([
  ["+49 (0)89 / 123-456", "tel:+4989123456"],
  ["0049 (0)89 123456", "tel:004989123456"],
  ["(089) 12 34 56", "tel:089123456"],
])("%s is dialed as %s", (phone, expectedUri) => {
  expect(createPhoneUri(phone)).toBe(expectedUri);
});
