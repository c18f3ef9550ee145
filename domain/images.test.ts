import { fitImageSize, parseExifTime } from "@/domain/images";

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [20000, 2, 2048, 1],
])("fitImageSize fits %d × %d into 2,048 px as %d × %d", (width, height, ...expected) => {
  expect(Object.values(fitImageSize({ width, height }, 2048))).toEqual(expected);
});

test("parseExifTime applies the camera's UTC offset", () => {
  const tags = { DateTimeOriginal: "2019:07:14 00:30:05", OffsetTimeOriginal: "+02:00" };

  expect(parseExifTime(tags)).toBe("2019-07-13T22:30:05.000Z");
});

test("parseExifTime reads a time without an offset as local time", () => {
  const expectedTime = new Date(2019, 6, 14, 0, 30, 5).toISOString();

  expect(parseExifTime({ DateTimeOriginal: "2019:07:14 00:30:05" })).toBe(expectedTime);
});

test.each([undefined, "", "0000:00:00 00:00:00", "    :  :     :  :  ", 2019])(
  "parseExifTime returns null for DateTimeOriginal=%p",
  (value) => {
    expect(parseExifTime({ DateTimeOriginal: value })).toBeNull();
  },
);
