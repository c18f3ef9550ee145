"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from raumfolio_server.app import build_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_api().openapi(), indent=2) + "\n")
