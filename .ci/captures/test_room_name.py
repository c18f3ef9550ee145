"""A room name that contains the control sequences of every format comes back unchanged."""

import json
import zipfile

import pypdf
import pytest
from export_files import CAD_FORMATS, run_checker
from reference_captures import list_expected_areas

pytestmark = pytest.mark.xdist_group("room-name")

ROOM_NAME = "Küche 'Süd' 台所 <b>\\P{x} %%d $& \""
CAPTURE_NAME = "kitchen-no-core-model.json"
SINGLE_FILE_FORMATS = [*CAD_FORMATS, "json", "pdf"]


@pytest.fixture
def output_directory(export_captures):
    formats = (*SINGLE_FILE_FORMATS, "zip")
    return export_captures(CAPTURE_NAME, formats=formats, options=("--room-name", ROOM_NAME))


def assert_has_room_name(path):
    if path.suffix == ".json":
        assert [room["name"] for room in json.loads(path.read_bytes())["rooms"]] == [ROOM_NAME]
    elif path.suffix == ".pdf":
        # A PDF stores glyph positions, from which the reader infers the spaces.
        text = "".join(page.extract_text() for page in pypdf.PdfReader(path).pages)
        assert "".join(ROOM_NAME.split()) in "".join(text.split())
    else:
        report = run_checker(path, list_expected_areas(CAPTURE_NAME))
        assert report["errors"] == []
        assert ROOM_NAME in report["measurements"]["texts"]


@pytest.mark.parametrize("file_format", SINGLE_FILE_FORMATS)
def test_file_has_the_room_name(output_directory, file_format):
    assert_has_room_name(output_directory / f"floor.{file_format}")


@pytest.mark.parametrize("file_format", SINGLE_FILE_FORMATS)
def test_zip_entry_has_the_room_name(output_directory, file_format, tmp_path):
    with zipfile.ZipFile(output_directory / "floor.zip") as archive:
        archive.extractall(tmp_path)
    [path] = tmp_path.glob(f"*.{file_format}")

    assert_has_room_name(path)
