"""Creates export files with the app's code and runs the format checker on them."""

import json
import subprocess
import sys
from pathlib import Path
from typing import Any

from reference_captures import CAPTURE_DIRECTORY, PROJECT_ROOT, SHARED_DIRECTORY

CAD_FORMATS = ["dxf", "ifc", "usdz"]


def run_export(
    output_directory: Path, capture_names: list[str], formats: list[str], *options: str
) -> subprocess.CompletedProcess[str]:
    command = ["npm", "run", "-s", "export:captures", "--", *options]
    command += ["--output-directory", str(output_directory), "--formats", ",".join(formats)]
    command += [str(CAPTURE_DIRECTORY / name) for name in capture_names]
    return subprocess.run(command, cwd=PROJECT_ROOT, capture_output=True, encoding="utf-8")


def run_checker(path: Path, expected_areas: list[float]) -> dict[str, Any]:
    """Return the checker's report, with the keys "errors" and "measurements"."""
    command = [sys.executable, str(SHARED_DIRECTORY / "tools/check_export.py"), str(path)]
    command += [f"--expect-area={sum(expected_areas)}", f"--expect-rooms={len(expected_areas)}"]
    return json.loads(subprocess.run(command, stdout=subprocess.PIPE).stdout)
