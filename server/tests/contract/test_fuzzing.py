"""Runs Schemathesis against the application on a loopback port."""

import asyncio
import os
import sys

import pytest

from tests.contract.fuzz_config import build_fuzz_config

pytestmark = pytest.mark.fuzz

CHECKS = "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance"
SEED = os.environ.get("FUZZ_SEED", "1")
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
# These end the session, after which every other request would only return 401.
SESSION_OPERATION_IDS = ["sign_out", "delete_account"]
# Each group runs on fresh resources, because its requests make those of the later groups return 403, 404 or 409.
OPERATION_ID_PREFIXES = {
    "deletions": "close_|delete_fixture$|remove_pitch$",
    "removals": "(delete|remove|cancel|clear|postpone|withdraw|decline|block|release)_|.*_role$",
    "writes": "(?!get_|list_|search_|export_)",
    "reads": "",
}


def build_group_filter(group_name):
    """Match the operations whose first matching group is group_name."""
    prefixes = list(OPERATION_ID_PREFIXES.values())
    index = list(OPERATION_ID_PREFIXES).index(group_name)
    excluded_pattern = "|".join([*SESSION_OPERATION_IDS, *prefixes[:index]])
    return f"--include-operation-id-regex=^(?!{excluded_pattern})({prefixes[index]})"


@pytest.fixture
def run_schemathesis(server_url, resources, tmp_path):
    async def run_with_filter(operation_filter, *, config="", example_count=EXAMPLE_COUNT):
        (tmp_path / "schemathesis.toml").write_text(config)
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "schemathesis.cli", "run", f"{server_url}/openapi.json", operation_filter],
            *[f"--checks={CHECKS}", "--phases=fuzzing", f"--seed={SEED}", f"--max-examples={example_count}"],
            *["--suppress-health-check=all", f"--header=Authorization: Bearer {resources.owner.token}"],
            cwd=tmp_path,
        )
        return await process.wait()

    return run_with_filter


@pytest.mark.parametrize("group_name", OPERATION_ID_PREFIXES)
async def test_routes_conform_for_owned_resources(run_schemathesis, resources, group_name):
    assert await run_schemathesis(build_group_filter(group_name), config=build_fuzz_config(resources)) == 0


async def test_routes_conform_for_generated_path_parameters(run_schemathesis):
    # Nearly all of these requests end at the same 404.
    assert await run_schemathesis("--include-path-regex=[{]", example_count=EXAMPLE_COUNT // 4 + 1) == 0


@pytest.mark.parametrize("operation_id", SESSION_OPERATION_IDS)
async def test_session_ending_route_conforms(run_schemathesis, operation_id):
    assert await run_schemathesis(f"--include-operation-id={operation_id}") == 0
