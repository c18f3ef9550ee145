import { createFormatters } from "@/domain/formatters";
import { sumAreas } from "@/domain/units";

const english = createFormatters({ language: "en", unitSystem: "metric" });
const german = createFormatters({ language: "de", unitSystem: "metric" });
const imperial = createFormatters({ language: "en", unitSystem: "imperial" });

test("areas use the separators of the language", () => {
  expect([english.formatArea(1234.5), german.formatArea(1234.5)]).toEqual([
    "1,234.50 m²",
    "1.234,50 m²",
  ]);
});

test("a square meter is 10.7639 square feet", () => {
  expect(imperial.formatArea(100)).toBe("1,076.39 ft²");
});

test("inches that round to twelve carry into the feet", () => {
  expect(imperial.formatLength(3.96)).toBe("13′ 0″");
});

test("a total is the sum of the rounded areas", () => {
  expect(sumAreas([1.004, 1.004, 1.004])).toBe(3);
});

test("a total in square feet is the sum of the rooms as they are shown", () => {
  const room = { areaM2: 12, isEstimate: false };

  expect(imperial.formatArea(room.areaM2)).toBe("129.17 ft²");
  expect(imperial.formatTotalArea([room, room, room])).toBe("387.51 ft²");
});

test("one estimated room makes the total an estimate", () => {
  const rooms = [
    { areaM2: 12, isEstimate: false },
    { areaM2: 8, isEstimate: true },
  ];

  expect(english.formatTotalArea(rooms)).toBe("≈ 20.00 m²");
});

test("dates use the month names of the language", () => {
  expect([english.formatDate("2009-10-03"), german.formatDate("2009-10-03")]).toEqual([
    "3 Oct 2009",
    "3. Okt. 2009",
  ]);
});

test.each([
  [0, "0 kB"],
  [25_000_000, "25.0 MB"],
  [4_300_000_000, "4.3 GB"],
])("%d bytes read as %s", (byteCount, expected) => {
  expect(english.formatByteSize(byteCount)).toBe(expected);
});
