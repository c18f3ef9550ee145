/** Returns the first item with the smallest distance, or null if none is within maxDistance. */
export function findNearest<T>(
  items: readonly T[],
  measureDistance: (item: T) => number,
  maxDistance: number,
): T | null {
  let nearest: T | null = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = measureDistance(item);
    if (distance < nearestDistance) {
      nearest = item;
      nearestDistance = distance;
    }
  }
  return nearest;
}
