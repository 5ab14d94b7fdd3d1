from cornerflag.activities.schemas import FriendActivity
from cornerflag.core.schemas import ResponseModel
from cornerflag.events.schemas import AgendaItem
from cornerflag.invites.schemas import InviteResponse
from cornerflag.ratings.schemas import UnratedFixture


class HomeSchedule(ResponseModel):
    # The next game, or the next event or booking when no game is scheduled.
    featured: AgendaItem | None
    # The earliest agenda items apart from the featured one.
    upcoming: list[AgendaItem]


class HomeResponse(ResponseModel):
    has_team: bool
    unread_notification_count: int
    schedule: HomeSchedule
    # The newest pending invites.
    invites: list[InviteResponse]
    unrated_fixtures: list[UnratedFixture]
    friend_activities: list[FriendActivity]
