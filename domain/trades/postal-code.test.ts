import { findPostalCode } from "@/domain/trades/postal-code";

test.each([
  ["Seeweg 4, 82319 Starnberg", "82319"],
  ["Seeweg 4\nD-01067 Dresden", "01067"],
  ["Ring 1, 1010 Wien", "1010"],
  ["Seestrasse 9, CH-8002 Zürich, Schweiz", "8002"],
  ["12345 Main St, Austin TX 78701", "78701"],
  ["Unit 4, 12345 Main St, Austin TX 78701", "78701"],
  ["12345 Main St, Apt 1204", null],
  ["Seeweg 4, Starnberg", null],
])("%j has the postal code %s", (address, expectedCode) => {
  expect(findPostalCode(address)).toBe(expectedCode);
});
