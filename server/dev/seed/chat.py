"""Seeds one conversation of each kind around the logins."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select, update

from cornerflag.chat.service import get_or_create_pair_conversation, update_participant_states
from cornerflag.chat_rooms.participants import select_participant_ids
from cornerflag.core.database import Transaction
from cornerflag.models.conversation import Conversation, ConversationKind
from cornerflag.models.fixture import Fixture
from cornerflag.models.message import Message
from cornerflag.models.user import User
from dev.seed.community import Community

# Each line is the index of its sender, its age in minutes, and its text.
Transcript = list[tuple[int, int, str]]

TEAM_TRANSCRIPT: Transcript = [
    (0, 1620, "Good shift last week, everyone. Same again and we stay near the top."),
    (0, 1619, "Please answer on the schedule by tomorrow night so I can sort the line-up."),
    (3, 1590, "Ankle is fine again. I’m in."),
    (4, 1555, "Did anyone pick up a black jacket? I left it behind the goal."),
    (1, 1540, "It’s in my car. I’ll bring it to training."),
    (4, 1538, "Legend, thanks!"),
    (2, 48, "I can drive to the next game, three seats free."),
    (1, 41, "Save me one! I’ll bring the bibs."),
    (5, 17, "One for me too, please."),
    (0, 9, "Great. Meet half an hour early by the changing rooms."),
]
LEAGUE_TRANSCRIPT: Transcript = [
    (0, 2900, "Referee fees are due before the next round. Shin pads are compulsory from now on."),
    (1, 2840, "Can we still register a new goalkeeper?"),
    (0, 2825, "Yes, squads stay open until the halfway point."),
    (2, 190, "Thanks to whoever returned our match ball."),
]
TEAM_TO_TEAM_TRANSCRIPT: Transcript = [
    (0, 1700, "Hi all. We both play in green, so shall we wear white when we meet?"),
    (1, 1660, "That works, thanks. We’ll bring the match ball."),
]
DIRECT_TRANSCRIPT: Transcript = [
    (0, 320, "Could you play on the left in the next game?"),
    (1, 305, "Sure, wherever you need me."),
]


async def seed_transcript(
    tx: Transaction,
    conversation: Conversation,
    transcript: Transcript,
    *,
    senders: Sequence[User],
    unread_count: int = 0,
) -> None:
    """In a league, the first sender is the admin and the first message is pinned."""
    is_league = conversation.kind == ConversationKind.LEAGUE
    for sequence, (sender_index, age_minutes, text) in enumerate(transcript, start=1):
        conversation.last_sequence = sequence
        conversation.last_activity_at = tx.now - timedelta(minutes=age_minutes)
        tx.session.add(
            Message(
                conversation_id=conversation.id,
                sequence=sequence,
                sender_id=senders[sender_index].id,
                text=text,
                is_from_admin=is_league and sender_index == 0,
                is_pinned=is_league and sequence == 1,
                created_at=conversation.last_activity_at,
            )
        )
    user_ids = await tx.session.scalars(select_participant_ids(conversation))
    await update_participant_states(
        tx, conversation_id=conversation.id, user_ids=user_ids.all(), read_sequence=len(transcript) - unread_count
    )


async def seed_chat(tx: Transaction, community: Community) -> None:
    # The earlier steps posted cards dated now, which would precede the older messages below.
    await tx.session.execute(delete(Message))
    await tx.session.execute(update(Conversation).values(last_sequence=0))

    team, opponent, *_ = community.montevideo_teams
    squad = community.squads[team.id]
    managers = [squad[0], community.squads[opponent.id][0]]
    league_id = await tx.session.scalar(select(Fixture.league_id).where(Fixture.home_team_id == team.id).limit(1))

    conversation = await tx.session.get_one(Conversation, team.id)
    await seed_transcript(tx, conversation, TEAM_TRANSCRIPT, senders=squad, unread_count=2)
    conversation = await tx.session.get_one(Conversation, league_id)
    league_senders = [community.logins["league_admin"], *managers]
    await seed_transcript(tx, conversation, LEAGUE_TRANSCRIPT, senders=league_senders, unread_count=1)
    conversation = await get_or_create_pair_conversation(
        tx, kind=ConversationKind.TEAM_TO_TEAM, ref_ids=(team.id, opponent.id)
    )
    await seed_transcript(tx, conversation, TEAM_TO_TEAM_TRANSCRIPT, senders=managers)
    conversation = await get_or_create_pair_conversation(
        tx, kind=ConversationKind.DIRECT, ref_ids=(squad[0].id, squad[1].id)
    )
    await seed_transcript(tx, conversation, DIRECT_TRANSCRIPT, senders=squad)
