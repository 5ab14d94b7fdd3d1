"""Installs the wheel outside the checkout, and runs it with two workers on environment variables alone."""

import asyncio
import json
import os
import re
import socket
import subprocess
import sys
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from zipfile import ZipFile

import httpx
import pytest

from dev.databases import create_database, drop_database, get_database_url
from dev.smtp_sink import SmtpSink
from tests.assertions import get_json
from tests.factories.users import PASSWORD, build_auth_headers, build_profile

pytestmark = pytest.mark.wheel

SERVER_DIRECTORY = Path(__file__).parents[2]
EMAIL = "sam@example.com"
SECRET_KEY = "secret-key-for-the-installed-wheel"
STARTUP_TIMEOUT_SECONDS = 150
# Makes each worker start more slowly than uvicorn's default health check allows, as it does on a busy machine.
SITECUSTOMIZE = "import sys, time\nif '--multiprocessing-fork' in sys.orig_argv: time.sleep(6)"


@dataclass
class ServerRun:
    token: str
    profile: dict
    dev_route_status: int
    log_text: str = ""
    exit_status: int | None = None


def run_uv(*arguments):
    subprocess.run(["uv", "--quiet", *arguments], cwd=SERVER_DIRECTORY, check=True)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    run_uv("build", "--wheel", f"--out-dir={output_directory}")
    return next(output_directory.glob("*.whl"))


@pytest.fixture(scope="module")
def command_path(wheel_path, tmp_path_factory):
    environment_directory = tmp_path_factory.mktemp("environment")
    constraints_path = wheel_path.with_name("constraints.txt")
    run_uv("export", "--frozen", "--no-emit-project", "--no-hashes", f"--output-file={constraints_path}")
    run_uv("venv", f"--python={sys.executable}", environment_directory)
    run_uv("pip", "install", f"--python={environment_directory}", f"--constraints={constraints_path}", wheel_path)
    return environment_directory / "bin" / "cornerflag"


@pytest.fixture(scope="module")
async def environment(tmp_path_factory):
    site_directory = tmp_path_factory.mktemp("site")
    (site_directory / "sitecustomize.py").write_text(SITECUSTOMIZE)
    database_url, smtp_sink = get_database_url(f"_wheel_{os.getpid()}"), SmtpSink()
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    await create_database(database_url)
    yield {
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "REDIS_URL": os.environ["TEST_REDIS_URL"],
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(await smtp_sink.start()),
        "PORT": str(port),
        "PYTHONPATH": str(site_directory),
    }
    smtp_sink.stop()
    await drop_database(database_url)


async def wait_until_healthy(client):
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while True:
            with suppress(httpx.TransportError):
                return get_json(await client.get("/health"))
            await asyncio.sleep(0.2)


async def send_requests(server_url):
    async with httpx.AsyncClient(base_url=server_url, timeout=30) as client:
        await wait_until_healthy(client)
        token = get_json(await client.post("/v1/auth/sign-up", json={"email": EMAIL, "password": PASSWORD}))["token"]
        profile = get_json(await client.put("/v1/me/profile", json=build_profile(), headers=build_auth_headers(token)))
        return ServerRun(token, profile, (await client.get("/dev/mail", params={"recipient": EMAIL})).status_code)


@pytest.fixture(scope="module")
async def server_run(command_path, environment):
    options = {"cwd": command_path.parent, "env": environment, "stdout": subprocess.PIPE, "stderr": subprocess.STDOUT}
    await asyncio.to_thread(subprocess.run, [command_path, "migrate"], check=True, **options)
    process = await asyncio.create_subprocess_exec(command_path, "serve", "--workers=2", **options)
    try:
        run = await send_requests(f"http://127.0.0.1:{environment['PORT']}")
    finally:
        process.terminate()
        output, _ = await process.communicate()
    run.log_text, run.exit_status = output.decode(), process.returncode
    return run


def test_wheel_holds_no_development_module(wheel_path):
    paths = ZipFile(wheel_path).namelist()

    assert [path for path in paths if re.search(r"fake|seed|stub|benchmark|\b(dev|tests)/", path)] == []


def test_installed_server_saves_profile_with_bundled_city(server_run):
    assert server_run.profile["city"]["name"] == "London"


def test_installed_server_has_no_dev_route(server_run):
    assert server_run.dev_route_status == 404


def test_every_log_line_is_json(server_run):
    assert {json.loads(line)["event"] for line in server_run.log_text.splitlines()} >= {"worker_started", "request"}


def test_log_holds_no_email_or_secret(server_run):
    secrets = ["example.com", PASSWORD, SECRET_KEY, server_run.token]

    assert [secret for secret in secrets if secret in server_run.log_text] == []


def test_sigterm_stops_server_with_status_0(server_run):
    assert server_run.exit_status == 0
