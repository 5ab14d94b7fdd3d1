"""Notifications about unread messages and pinned announcements."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, true

from cornerflag.chat.columns import GROUP_TITLE, SEEN_SEQUENCE, build_is_unread, join_groups, match_participant_state
from cornerflag.chat.service import update_participant_states
from cornerflag.chat_rooms.participants import PARTICIPANTS, build_conversation_parameters, select_participant_ids
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import CONVERSATION_ID, bind_instant
from cornerflag.models.conversation import Conversation, ParticipantState
from cornerflag.models.friendship import Block
from cornerflag.models.message import Message
from cornerflag.models.notification import Notification, NotificationKind
from cornerflag.models.user import User
from cornerflag.notifications.service import create_notifications

# A participant who has the conversation open reads a message within this time, and needs no notification.
NOTIFICATION_DELAY = timedelta(seconds=10)
MAX_PREVIEW_LENGTH = 140

GROUP_TITLE_QUERY = join_groups(select(GROUP_TITLE)).where(Conversation.id == CONVERSATION_ID)
NEWEST_UNREAD = (
    select(Message.id)
    .where(Message.conversation_id == CONVERSATION_ID, Message.created_at <= bind_instant("max_created_at"))
    .where(build_is_unread(PARTICIPANTS.c.user_id))
    .order_by(Message.sequence.desc())
    .limit(1)
    .lateral()
)
RECIPIENT_QUERY = (
    select(NEWEST_UNREAD.c.id, PARTICIPANTS.c.user_id)
    .select_from(PARTICIPANTS)
    .outerjoin(ParticipantState, match_participant_state(CONVERSATION_ID, PARTICIPANTS.c.user_id))
    .join(NEWEST_UNREAD, true())
    .where(ParticipantState.is_muted.is_not(True))
    .where(func.coalesce(ParticipantState.notified_sequence, 0) <= SEEN_SEQUENCE)
)


def build_conversation_link(conversation_id: UUID) -> str:
    return f"chats/{conversation_id}"


def build_preview(text: str) -> str:
    return text if len(text) <= MAX_PREVIEW_LENGTH else f"{text[:MAX_PREVIEW_LENGTH]}…"


async def get_group_title(tx: Transaction, *, conversation_id: UUID) -> str:
    titles = await tx.session.scalars(GROUP_TITLE_QUERY, {"conversation_id": conversation_id})
    return titles.one()


async def group_recipients(tx: Transaction, *, conversation: Conversation) -> dict[UUID, list[UUID]]:
    """Group the participants to notify by the id of their newest unread message."""
    parameters = {**build_conversation_parameters(conversation), "max_created_at": tx.now - NOTIFICATION_DELAY}
    rows = await tx.session.execute(RECIPIENT_QUERY, parameters)
    recipients = defaultdict(list)
    for message_id, user_id in rows:
        recipients[message_id].append(user_id)
    return recipients


async def notify_next_conversation(tx: Transaction) -> bool:
    """Notify the participants of one due conversation, once each until they read it. Return False if none is due."""
    conversation = await tx.session.scalar(
        select(Conversation)
        .where(Conversation.notify_at <= tx.now)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if conversation is None:
        return False
    for message_id, user_ids in (await group_recipients(tx, conversation=conversation)).items():
        result = await tx.session.execute(select(Message, User.display_name).join(User).where(Message.id == message_id))
        message, sender_name = result.one()
        group_title = await get_group_title(tx, conversation_id=conversation.id)
        preview = build_preview(message.text)
        await create_notifications(
            tx,
            user_ids=user_ids,
            kind=NotificationKind.CHAT,
            title=group_title or sender_name,
            body=f"{sender_name}: {preview}" if group_title else preview,
            link=build_conversation_link(conversation.id),
            actor_id=message.sender_id,
        )
        await update_participant_states(
            tx, conversation_id=conversation.id, user_ids=user_ids, notified_sequence=message.sequence
        )
    last_due_at = conversation.last_activity_at + NOTIFICATION_DELAY
    conversation.notify_at = last_due_at if last_due_at > tx.now else None
    return True


async def notify_announcement(tx: Transaction, *, conversation: Conversation, message: Message, admin_id: UUID) -> None:
    """Notify every other participant, muted or not, who has not blocked the sender."""
    blocker_ids = select(Block.blocker_id).where(Block.blocked_id == message.sender_id)
    user_ids = await tx.session.scalars(select_participant_ids(conversation).except_(blocker_ids))
    await create_notifications(
        tx,
        user_ids=set(user_ids) - {admin_id},
        kind=NotificationKind.LEAGUE,
        title=await get_group_title(tx, conversation_id=conversation.id),
        body=f"Announcement: {build_preview(message.text)}",
        link=build_conversation_link(conversation.id),
        actor_id=message.sender_id,
    )


async def delete_message_notices(tx: Transaction, *, message: Message) -> None:
    """Delete the notifications that quote message."""
    await tx.session.execute(
        delete(Notification).where(
            Notification.actor_id == message.sender_id,
            Notification.link == build_conversation_link(message.conversation_id),
            Notification.body.endswith(build_preview(message.text), autoescape=True),
        )
    )
