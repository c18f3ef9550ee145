import { buildResultItems, COLLAPSED_GROUP_SIZE } from "@/services/search/search-results";

const MATCHES = [{ kind: "room" }, ...Array.from({ length: 8 }, () => ({ kind: "document" }))];

function countDocumentItems(items) {
  return items.filter((item) => item.record?.kind === "document").length;
}

test("each kind gets a heading with its full match count", () => {
  expect(buildResultItems(MATCHES, []).filter(({ type }) => type === "heading")).toMatchObject([
    { kind: "room", matchCount: 1 },
    { kind: "document", matchCount: 8 },
  ]);
});

test("a collapsed group is cut to COLLAPSED_GROUP_SIZE", () => {
  expect(countDocumentItems(buildResultItems(MATCHES, []))).toBe(COLLAPSED_GROUP_SIZE);
});

test("an expanded group lists every match", () => {
  expect(countDocumentItems(buildResultItems(MATCHES, ["document"]))).toBe(8);
});
