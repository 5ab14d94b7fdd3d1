"""Logging is configured per process, so one subprocess writes every kind of entry."""

import json
import subprocess
import sys

import pytest

SCRIPT = """
import asyncio, logging, warnings, structlog
from cornerflag.core.logging import configure_logging
from cornerflag.core.sockets import create_socket_server

async def raise_error():
    raise ValueError("Key (email)=(sam@example.com) already exists")

async def abandon_task():
    asyncio.create_task(raise_error())
    await asyncio.sleep(0)

configure_logging()
server = create_socket_server(None)
try:
    asyncio.run(raise_error())
except ValueError:
    structlog.get_logger().exception("request_failed")
    for logger in (*map(logging.getLogger, ["uvicorn.error", "apscheduler"]), server.logger, server.eio.logger):
        logger.exception("Invalid session sam@example.com")
asyncio.run(abandon_task())
warnings.warn("deprecated")
asyncio.run(raise_error())
"""


@pytest.fixture(scope="module")
def output():
    command = [sys.executable, "-c", SCRIPT]
    return subprocess.run(command, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True).stdout


def test_every_logger_writes_one_json_line(output):
    assert [json.loads(line).get("logger") for line in output.splitlines()] == [
        None,
        "uvicorn.error",
        "apscheduler",
        "socketio",
        "engineio",
        "asyncio",
        "py.warnings",
        None,
    ]


def test_emails_in_exceptions_and_library_messages_are_omitted(output):
    assert "sam@example.com" not in output


def test_exception_has_type_and_stack(output):
    [exception] = json.loads(output.splitlines()[0])["exceptions"]

    assert (exception["type"], exception["stack"][-1]) == ("ValueError", "<string>:7 in raise_error")
