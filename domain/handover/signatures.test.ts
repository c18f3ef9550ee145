import { computeSignatureViewBox } from "@/domain/handover/signatures";

test("a tall signature is cropped to its bounds and a margin", () => {
  const stroke = [
    { x: 100, y: 100 },
    { x: 300, y: 500 },
  ];

  expect(computeSignatureViewBox([stroke])).toBe("92 92 216 416");
});

test("a flat signature lies at the bottom of half the pad's height", () => {
  const stroke = [
    { x: 100, y: 500 },
    { x: 300, y: 500 },
  ];

  expect(computeSignatureViewBox([stroke])).toBe("92 208 216 300");
});
