import asyncio
import json
from uuid import uuid4

import pytest
from click.testing import CliRunner
from sqlalchemy import make_url

from cornerflag.cli import cli
from tests.assertions import get_error, get_json
from tests.factories.teams import create_team
from tests.factories.users import sign_in


@pytest.fixture
def run_command(app, database_url):
    environment = {"DATABASE_URL": database_url, "SECRET_KEY": "s" * 32, "REDIS_URL": None}
    return lambda *arguments, **overrides: asyncio.to_thread(
        CliRunner().invoke, cli, arguments, env=environment | overrides
    )


async def report_target(user, target_type, target_id):
    return await user.post("/reports", json={"targetType": target_type, "targetId": target_id, "reason": "abuse"})


async def test_serve_refuses_to_start_without_secret_key(run_command):
    result = await run_command("serve", SECRET_KEY=None)

    assert result.output == "Error: invalid environment variables: SECRET_KEY: Field required\n"


async def test_serve_refuses_several_workers_without_redis(run_command):
    result = await run_command("serve", "--workers=2")

    assert result.output == "Error: REDIS_URL is required when --workers is above 1, got 2\n"


async def test_report_of_unknown_target_returns_404(create_user):
    assert get_error(await report_target(await create_user(), "team", str(uuid4()))) == (404, "not_found")


async def test_list_reports_prints_target_text(run_command, create_user):
    player = await create_user("Offensive Name")
    await report_target(await create_user(), "player", player.id)

    result = await run_command("list-reports")

    assert json.loads(result.output)["target_text"] == "Offensive Name"


async def test_dismissed_report_is_not_listed(run_command, create_user):
    report = get_json(await report_target(await create_user(), "player", (await create_user()).id))

    await run_command("dismiss-report", report["id"])

    assert (await run_command("list-reports")).output == ""


async def test_remove_content_replaces_team_name(run_command, create_user):
    manager = await create_user()
    team = await create_team(manager, "Offensive Name")
    report = get_json(await report_target(await create_user(), "team", team["id"]))

    await run_command("remove-content", report["id"])

    assert get_json(await manager.get(f"/teams/{team['id']}"))["name"] == "Unnamed team"


async def test_suspended_user_cannot_sign_in(run_command, client, create_user):
    user = await create_user()

    await run_command("suspend-user", user.id)

    assert get_error(await sign_in(client, user.email)) == (403, "account_suspended")


async def test_suspension_closes_socket_at_next_job_run(run_command, create_user, connect_socket, run_jobs):
    user = await create_user()
    socket_client = await connect_socket(user.token)

    await run_command("suspend-user", user.id)
    await run_jobs()

    assert await socket_client.receive_event("disconnect") == "server disconnect"


async def test_database_url_accepts_libpq_sslmode(run_command, database_url):
    url = make_url(database_url).update_query_dict({"sslmode": "prefer"})

    result = await run_command("list-reports", DATABASE_URL=url.render_as_string(hide_password=False))

    assert result.exception is None
