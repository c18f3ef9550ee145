export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}
