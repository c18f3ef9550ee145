import json

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error, response_schema_conformance

from dev.export_openapi import OPENAPI_PATH
from tests.helpers import DEVICE_ID

COMMITTED_SCHEMA = json.loads(OPENAPI_PATH.read_text())
OPERATIONS = [
    (path, method) for path, methods in COMMITTED_SCHEMA["paths"].items() for method in methods
]


def test_committed_openapi_file_is_current(app):
    assert app.openapi() == COMMITTED_SCHEMA


@pytest.mark.parametrize("generation_mode", list(schemathesis.GenerationMode))
@pytest.mark.parametrize(
    ("path", "method"), [operation for operation in OPERATIONS if operation[0] != "/health"]
)
def test_generated_input_gets_a_documented_response_below_500(
    app, remote_id, path, method, generation_mode
):
    operation = schemathesis.openapi.from_asgi("/openapi.json", app)[path][method]

    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=40,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(case=operation.as_strategy(generation_mode=generation_mode))
    def check_case(case):
        # A generated remoteId would end every valid request at the 404.
        if "{remoteId}" in path and generation_mode == schemathesis.GenerationMode.POSITIVE:
            case.path_parameters["remoteId"] = remote_id
            case.headers["X-Device-Id"] = DEVICE_ID
        case.call_and_validate(checks=[not_a_server_error, response_schema_conformance])

    check_case()
