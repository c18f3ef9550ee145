import { insertYearHeadings } from "@/domain/year-sections";

const ENTRIES = [
  { id: "a", date: "2024-12-31" },
  { id: "b", date: "2024-01-01" },
  { id: "c", date: "2009-06-01" },
];

test("each year gets one heading before its entries", () => {
  expect(insertYearHeadings(ENTRIES).map(({ key }) => key)).toEqual([
    "2024",
    "a",
    "b",
    "2009",
    "c",
  ]);
});

test("the last entry of each year is marked", () => {
  const lastItems = insertYearHeadings(ENTRIES).filter(
    (item) => item.type === "entry" && item.isLastOfYear,
  );

  expect(lastItems.map(({ key }) => key)).toEqual(["b", "c"]);
});
