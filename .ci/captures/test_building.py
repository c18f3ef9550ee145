"""A building of seven storeys, in which level 2 has no rooms."""

import itertools

import ezdxf
import ifcopenshell
import numpy as np
import pytest
from export_files import CAD_FORMATS, run_checker
from ifcopenshell.util.placement import get_local_placement
from pxr import Usd, UsdGeom
from reference_captures import EXPECTED_VALUES, list_expected_areas
from room_outlines import read_dxf_outlines

pytestmark = pytest.mark.xdist_group("building")

LEVELS_BY_CAPTURE = {
    "rectangle-rotated.json": -1,
    "open-plan-polygon-walls.json": 0,
    "house-living-room.json": 1,
    "house-bathroom-1.json": 1,
    "angled-room-open-end-1.json": 3,
    "house-bedroom-4.json": 4,
    "kitchen-no-core-model.json": 5,
}
FLOOR_LABELS = ["Basement", "Ground", *(f"Floor {level}" for level in range(1, 6))]
SLAB_THICKNESS_M = 0.25
EMPTY_FLOOR_HEIGHT_M = 2.5


@pytest.fixture
def output_directory(export_captures):
    levels = ",".join(map(str, LEVELS_BY_CAPTURE.values()))
    return export_captures(*LEVELS_BY_CAPTURE, options=(f"--levels={levels}",))


def list_expected_storey_heights():
    heights = []
    for level in range(-1, 5):
        names = [name for name in LEVELS_BY_CAPTURE if LEVELS_BY_CAPTURE[name] == level]
        wall_heights = [EXPECTED_VALUES[name]["wall_height_m"]["max"] for name in names]
        heights.append(max(wall_heights, default=EMPTY_FLOOR_HEIGHT_M) + SLAB_THICKNESS_M)
    return heights


@pytest.mark.parametrize("file_format", CAD_FORMATS)
def test_building_passes_the_checker(output_directory, file_format):
    areas = [area for name in LEVELS_BY_CAPTURE for area in list_expected_areas(name)]

    assert run_checker(output_directory / f"building.{file_format}", areas)["errors"] == []


def test_ifc_storeys_are_stacked(output_directory):
    model = ifcopenshell.open(output_directory / "building.ifc")
    storeys = model.by_type("IfcBuildingStorey")
    elevations = [get_local_placement(storey.ObjectPlacement)[2, 3] for storey in storeys]

    assert np.diff(elevations) == pytest.approx(list_expected_storey_heights(), abs=0.001)


def test_usdz_storeys_are_stacked(output_directory):
    stage = Usd.Stage.Open(str(output_directory / "building.usdz"))
    storeys = [prim for prim in stage.Traverse() if prim.GetName().startswith("Storey")]
    matrices = [UsdGeom.XformCache().GetLocalToWorldTransform(storey) for storey in storeys]
    elevations = [matrix.ExtractTranslation()[1] for matrix in matrices]

    assert np.diff(elevations) == pytest.approx(list_expected_storey_heights(), abs=0.001)


def test_dxf_has_a_title_for_each_floor_from_left_to_right(output_directory):
    entities = ezdxf.readfile(output_directory / "building.dxf").modelspace().query("MTEXT")
    texts = [entity.text for entity in sorted(entities, key=lambda entity: entity.dxf.insert.x)]

    assert [text for text in texts if text in FLOOR_LABELS] == FLOOR_LABELS


def test_dxf_rooms_do_not_overlap(output_directory):
    pairs = itertools.combinations(read_dxf_outlines(output_directory / "building.dxf"), 2)

    assert not any(first.intersects(second) for first, second in pairs)
