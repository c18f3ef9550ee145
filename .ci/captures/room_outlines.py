"""Reads room outlines, as seen from above, from export files and compares them."""

import math
from pathlib import Path

import ezdxf
import ifcopenshell
import ifcopenshell.geom
import numpy as np
import shapely
from pxr import Gf, Usd, UsdGeom
from shapely import Polygon, affinity


def compute_footprint(faces: list[np.ndarray]) -> Polygon:
    polygons = [Polygon(face) for face in faces]
    return shapely.union_all([polygon for polygon in polygons if polygon.area > 1e-9])


def read_dxf_outlines(path: Path) -> list[Polygon]:
    polylines = ezdxf.readfile(path).modelspace().query('LWPOLYLINE[layer=="A-AREA"]')
    return [Polygon(polyline.get_points("xy")) for polyline in polylines]


def read_ifc_outlines(path: Path) -> list[Polygon]:
    model = ifcopenshell.open(path)
    settings = ifcopenshell.geom.settings()
    settings.set("use-world-coords", True)
    outlines = []
    for space in model.by_type("IfcSpace"):
        shape = ifcopenshell.geom.create_shape(settings, space)
        vertices = np.reshape(shape.geometry.verts, (-1, 3))[:, :2]
        triangles = np.reshape(shape.geometry.faces, (-1, 3))
        outlines.append(compute_footprint(list(vertices[triangles])))
    return outlines


def read_usdz_outlines(path: Path) -> list[Polygon]:
    stage = Usd.Stage.Open(str(path))
    meshes = [UsdGeom.Mesh(prim) for prim in stage.Traverse() if prim.GetName().startswith("Floor")]
    outlines = []
    for mesh in meshes:
        matrix = mesh.ComputeLocalToWorldTransform(Usd.TimeCode.Default())
        points = [matrix.Transform(Gf.Vec3d(point)) for point in mesh.GetPointsAttr().Get()]
        vertices = np.array([(x, -z) for x, _, z in points])
        face_vertices = vertices[list(mesh.GetFaceVertexIndicesAttr().Get())]
        face_ends = np.cumsum(mesh.GetFaceVertexCountsAttr().Get())
        outlines.append(compute_footprint(np.split(face_vertices, face_ends[:-1])))
    return outlines


OUTLINE_READERS = {"dxf": read_dxf_outlines, "ifc": read_ifc_outlines, "usdz": read_usdz_outlines}


def center_outlines(outlines: list[Polygon]) -> list[Polygon]:
    center = shapely.GeometryCollection(outlines).centroid
    return [affinity.translate(outline, -center.x, -center.y) for outline in outlines]


def list_edge_angles(outline: Polygon) -> list[float]:
    """Return the direction of each counter-clockwise edge in degrees, longest edge first."""
    edges = np.diff(shapely.orient_polygons(outline).exterior.coords, axis=0)
    edges = sorted(edges, key=np.linalg.norm, reverse=True)
    return [math.degrees(math.atan2(y, x)) for x, y in edges]


def measure_deviation(outlines: list[Polygon], expected_outlines: list[Polygon]) -> float:
    """Return the largest distance in meters between corresponding outlines.

    One rotation and one translation are applied to all of outlines, so a reflection or a room
    that has moved relative to the others gives a large result.
    """
    pairs = list(zip(center_outlines(outlines), center_outlines(expected_outlines), strict=True))
    expected_angle = list_edge_angles(expected_outlines[0])[0]
    return min(
        max(
            affinity.rotate(outline, expected_angle - angle, (0, 0)).hausdorff_distance(expected)
            for outline, expected in pairs
        )
        for angle in list_edge_angles(outlines[0])
    )
