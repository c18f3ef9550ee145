import json

import ifcopenshell
import pytest
from export_files import CAD_FORMATS, run_checker, run_export
from reference_captures import EXPECTED_VALUES, list_expected_areas, read_expected_outlines
from room_outlines import OUTLINE_READERS, measure_deviation
from shapely import affinity

STRUCTURE = "structure-house.json"
AREA_TOLERANCE_M2 = 0.01 + 1e-9
OUTLINE_TOLERANCE_M = 0.01

# The tests of one group run in one process, so they share one export.
ACCEPTED_CAPTURES = [
    pytest.param(name, marks=pytest.mark.xdist_group(name))
    for name in EXPECTED_VALUES
    if list_expected_areas(name)
]
REJECTED_CAPTURES = [name for name in EXPECTED_VALUES if not list_expected_areas(name)]


@pytest.mark.parametrize("file_format", CAD_FORMATS)
@pytest.mark.parametrize("capture_name", ACCEPTED_CAPTURES)
class TestAcceptedCapture:
    @pytest.fixture
    def path(self, export_captures, capture_name, file_format):
        return export_captures(capture_name) / f"floor.{file_format}"

    def test_passes_the_checker(self, path, capture_name):
        assert run_checker(path, list_expected_areas(capture_name))["errors"] == []

    def test_has_the_trusted_room_areas(self, path, capture_name, file_format):
        areas = [outline.area for outline in OUTLINE_READERS[file_format](path)]

        assert areas == pytest.approx(list_expected_areas(capture_name), abs=AREA_TOLERANCE_M2)

    def test_is_in_position_and_not_mirrored(self, path, capture_name, file_format):
        outlines = OUTLINE_READERS[file_format](path)
        expected_outlines = read_expected_outlines(capture_name)

        assert measure_deviation(outlines, expected_outlines) < OUTLINE_TOLERANCE_M


@pytest.mark.parametrize("capture_name", REJECTED_CAPTURES)
def test_untrusted_capture_is_rejected(tmp_path, capture_name):
    result = run_export(tmp_path, [capture_name], CAD_FORMATS)

    assert result.returncode == 1
    assert "Scan incomplete, try again" in result.stderr
    assert list(tmp_path.iterdir()) == []


def test_expected_outlines_have_the_reference_bounds():
    bounds = [outline.bounds for outline in read_expected_outlines(STRUCTURE)]
    rooms = EXPECTED_VALUES[STRUCTURE]["rooms"]

    assert bounds == [pytest.approx(room["floor_polygon_bounds"], abs=0.001) for room in rooms]


def test_deviation_detects_a_mirrored_room():
    [outline] = read_expected_outlines("house-bathroom-1.json")

    assert measure_deviation([affinity.scale(outline, xfact=-1)], [outline]) > OUTLINE_TOLERANCE_M


def test_structure_total_is_the_sum_of_its_rounded_rooms(export_captures):
    path = export_captures(STRUCTURE, formats=("json",)) / "floor.json"
    [floor] = json.loads(path.read_bytes())["floors"]

    assert floor["areaM2"] == pytest.approx(189.45, abs=AREA_TOLERANCE_M2)


@pytest.mark.xdist_group(STRUCTURE)
@pytest.mark.parametrize(("ifc_type", "kind"), [("IfcDoor", "doors"), ("IfcWindow", "windows")])
def test_structure_has_each_shared_element_once(export_captures, ifc_type, kind):
    model = ifcopenshell.open(export_captures(STRUCTURE) / "floor.ifc")

    assert len(model.by_type(ifc_type)) == EXPECTED_VALUES[STRUCTURE]["counts"][kind]
