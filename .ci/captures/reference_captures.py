"""The real captures and their reference values."""

import json
from pathlib import Path
from typing import Any

import numpy as np
from shapely import Polygon

PROJECT_ROOT = Path(__file__).resolve().parents[2]
SHARED_DIRECTORY = PROJECT_ROOT.parent / "shared"
CAPTURE_DIRECTORY = SHARED_DIRECTORY / "captures"
EXPECTED_VALUES = json.loads((CAPTURE_DIRECTORY / "expected.json").read_bytes())["files"]

# A capture without a floor polygon, and the capture that has the same walls with one.
OUTLINE_SOURCES = {"synthetic-no-floors-closed.json": "house-bathroom-1.json"}


def list_expected_areas(capture_name: str) -> list[float]:
    """Return the trusted area of each room. A capture that must be rejected has none."""
    entry = EXPECTED_VALUES[capture_name]
    areas = [room["trusted_area"]["area_m2"] for room in entry.get("rooms", [entry])]
    return [area for area in areas if area is not None]


def read_floor_polygon(room: dict[str, Any]) -> Polygon:
    floor = room["floors"][0]
    columns = np.reshape(floor["transform"], (4, 4))
    corners = [np.append(corner, 1) @ columns for corner in floor["polygonCorners"]]
    return Polygon([(x, -z) for x, _, z, _ in corners]).buffer(0)


def read_expected_outlines(capture_name: str) -> list[Polygon]:
    """Return each room's floor polygon as seen from above, without using the app's parser."""
    path = CAPTURE_DIRECTORY / OUTLINE_SOURCES.get(capture_name, capture_name)
    capture = json.loads(path.read_bytes())
    return [read_floor_polygon(room) for room in capture.get("rooms", [capture])]
