import fc from "fast-check";
import { computeBounds, doBoundsOverlap } from "@/domain/geometry/bounds";
import { findNeighbors } from "@/domain/geometry/neighbors";

test("findNeighbors agrees with a comparison of all pairs", () => {
  const coordinate = fc.integer({ min: -20, max: 20 });
  const point = fc.record({ x: coordinate, y: coordinate });
  fc.assert(
    fc.property(fc.array(fc.tuple(point, point).map(computeBounds)), (allBounds) => {
      const indexes = [...allBounds.keys()];
      const expected = indexes.map((index) =>
        indexes.filter(
          (other) => other !== index && doBoundsOverlap(allBounds[index], allBounds[other]),
        ),
      );

      const neighbors = findNeighbors(indexes, (index) => allBounds[index]);

      expect(neighbors.map((list) => list.sort((a, b) => a - b))).toEqual(expected);
    }),
    { seed: 1 },
  );
});
