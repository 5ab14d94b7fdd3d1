import asyncio

from cornerflag.core.sockets import create_socket_server


async def test_emits_do_not_each_wait_for_unresponsive_redis(silent_port):
    server = create_socket_server(f"redis://127.0.0.1:{silent_port}")

    async def emit_events():
        for _ in range(100):
            await server.emit("change", {}, to="room")

    initial_tasks = asyncio.all_tasks()
    _, pending_tasks = await asyncio.wait([asyncio.create_task(emit_events())], timeout=10)
    for task in asyncio.all_tasks() - initial_tasks:
        task.cancel()

    assert pending_tasks == set()
