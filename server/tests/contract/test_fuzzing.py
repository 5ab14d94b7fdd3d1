"""Runs Schemathesis against the application on a loopback port."""

import asyncio
import json
import os
import sys

import pytest
from pydantic.alias_generators import to_camel

pytestmark = pytest.mark.fuzz

CHECKS = "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance"
SEED = os.environ.get("FUZZ_SEED", "1")
EXAMPLE_COUNT = os.environ.get("FUZZ_EXAMPLE_COUNT", "8")
# These end the session, after which every other request would only return 401.
SESSION_OPERATION_IDS = ["sign_out", "delete_account"]
EXCLUDE_SESSION_OPERATIONS = [f"--exclude-operation-id={operation_id}" for operation_id in SESSION_OPERATION_IDS]


@pytest.fixture
def run_schemathesis(server_url, resources, tmp_path):
    async def run_with_filters(path_parameters, *filters):
        overrides = [f'"path.{name}" = {json.dumps(value)}' for name, value in path_parameters.items()]
        # Generated ids never exist, so without these most bodies would be refused before reaching a service.
        overrides += [f'"body.{to_camel(name)}" = {json.dumps(value)}' for name, value in path_parameters.items()]
        (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *overrides]))
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "schemathesis.cli", "run", f"{server_url}/openapi.json", *filters],
            *[f"--checks={CHECKS}", "--phases=fuzzing", f"--seed={SEED}", f"--max-examples={EXAMPLE_COUNT}"],
            *["--suppress-health-check=all", f"--header=Authorization: Bearer {resources.owner.token}"],
            cwd=tmp_path,
        )
        return await process.wait()

    return run_with_filters


@pytest.mark.parametrize("method_filter", ["--exclude-method=DELETE", "--include-method=DELETE"])
async def test_routes_conform_for_owned_resources(run_schemathesis, resources, method_filter):
    assert await run_schemathesis(resources.path_parameters, method_filter, *EXCLUDE_SESSION_OPERATIONS) == 0


async def test_routes_conform_for_generated_path_parameters(run_schemathesis):
    assert await run_schemathesis({}, "--include-path-regex=[{]") == 0


@pytest.mark.parametrize("operation_id", SESSION_OPERATION_IDS)
async def test_session_ending_route_conforms(run_schemathesis, operation_id):
    assert await run_schemathesis({}, f"--include-operation-id={operation_id}") == 0
