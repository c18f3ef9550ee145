import { computeRetryDelayMs } from "@/domain/trades/retry-delay";

test("jitter spreads the first retry over two to four seconds", () => {
  expect([0, 0.5, 1].map((jitter) => computeRetryDelayMs(1, jitter))).toEqual([2000, 3000, 4000]);
});

test("the delay never exceeds five minutes", () => {
  expect(computeRetryDelayMs(5000, 1)).toBe(300_000);
});
