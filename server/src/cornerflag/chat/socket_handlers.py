from cornerflag.chat.read_marks import mark_conversation_read
from cornerflag.chat.schemas import ConversationPayload, ReadPayload, SendPayload
from cornerflag.chat.sending import broadcast_typing, send_message, serialize_message
from cornerflag.realtime.acknowledgements import Acknowledgement, SocketSession, register_event_handler
from cornerflag.runtime import Runtime


def register_socket_handlers(runtime: Runtime) -> None:
    async def handle_send(session: SocketSession, payload: SendPayload) -> Acknowledgement:
        async with runtime.database.begin() as tx:
            message = await send_message(tx, sender_id=session.user_id, payload=payload)
        return {"message": serialize_message(message)}

    async def handle_read(session: SocketSession, payload: ReadPayload) -> None:
        async with runtime.database.begin() as tx:
            await mark_conversation_read(
                tx, conversation_id=payload.conversation_id, user_id=session.user_id, sequence=payload.sequence
            )

    async def handle_typing(session: SocketSession, payload: ConversationPayload) -> None:
        async with runtime.database.begin() as tx:
            await broadcast_typing(tx, conversation_id=payload.conversation_id, sender_id=session.user_id)

    server = runtime.gateways.socket_server
    register_event_handler(server, "message:send", SendPayload, handle_send)
    register_event_handler(server, "message:read", ReadPayload, handle_read)
    register_event_handler(server, "typing", ConversationPayload, handle_typing)
