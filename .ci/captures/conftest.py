import functools

import pytest
from export_files import CAD_FORMATS, run_export


@pytest.fixture(scope="session")
def export_captures(tmp_path_factory):
    """Return a function that exports once for each set of arguments and returns the directory."""

    @functools.cache
    def create_output_directory(*capture_names, formats=tuple(CAD_FORMATS), options=()):
        output_directory = tmp_path_factory.mktemp("export")
        result = run_export(output_directory, list(capture_names), list(formats), *options)
        assert result.returncode == 0, result.stderr
        return output_directory

    return create_output_directory
