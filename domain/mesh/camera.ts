import type { ViewSize } from "@/domain/floor-plan/plan-viewport";
import { clamp } from "@/domain/geometry/intervals";
import type { Point } from "@/domain/geometry/types";

/** An orthographic camera that orbits the model's center. Angles are radians. */
export interface Camera {
  /** 0 looks along the plan's y axis; greater values move the camera counter-clockwise. */
  azimuth: number;
  /** The angle above the horizon. */
  elevation: number;
  /** 1 fits the model into the viewport. */
  zoom: number;
  /** The model's displacement from the viewport's center, in points. */
  offsetX: number;
  offsetY: number;
}

export const DEFAULT_CAMERA: Camera = {
  azimuth: 0.72,
  elevation: 0.72,
  zoom: 1,
  offsetX: 0,
  offsetY: 0,
};

const MIN_ELEVATION = 0.15;
const MAX_ELEVATION = Math.PI / 2;
const MIN_ZOOM = 0.6;
export const MAX_ZOOM = 8;

/** The camera stays above the floor, which the draw order requires. */
export function orbitCamera(camera: Camera, azimuthDelta: number, elevationDelta: number): Camera {
  "worklet";
  return {
    ...camera,
    azimuth: camera.azimuth + azimuthDelta,
    elevation: clamp(camera.elevation + elevationDelta, MIN_ELEVATION, MAX_ELEVATION),
  };
}

/** Limits the offset so that the model cannot leave the viewport. */
export function panCamera(camera: Camera, delta: Point, viewport: ViewSize): Camera {
  "worklet";
  const maxOffset = (camera.zoom * Math.min(viewport.width, viewport.height)) / 2;
  return {
    ...camera,
    offsetX: clamp(camera.offsetX + delta.x, -maxOffset, maxOffset),
    offsetY: clamp(camera.offsetY + delta.y, -maxOffset, maxOffset),
  };
}

/** Keeps the model's point under `focalPoint`, in viewport coordinates, where it is. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  viewport: ViewSize,
): Camera {
  "worklet";
  const zoom = clamp(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const growth = zoom / camera.zoom - 1;
  const delta = {
    x: growth * (viewport.width / 2 + camera.offsetX - focalPoint.x),
    y: growth * (viewport.height / 2 + camera.offsetY - focalPoint.y),
  };
  return panCamera({ ...camera, zoom }, delta, viewport);
}

/** Turns in the shorter direction. `progress` runs from 0 to 1. */
export function interpolateCamera(start: Camera, end: Camera, progress: number): Camera {
  "worklet";
  const turn = end.azimuth - start.azimuth;
  const interpolate = (key: keyof Camera): number =>
    start[key] + (end[key] - start[key]) * progress;
  return {
    azimuth: end.azimuth - Math.atan2(Math.sin(turn), Math.cos(turn)) * (1 - progress),
    elevation: interpolate("elevation"),
    zoom: interpolate("zoom"),
    offsetX: interpolate("offsetX"),
    offsetY: interpolate("offsetY"),
  };
}
