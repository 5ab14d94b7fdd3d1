"""Assembles a player's profile for one viewer."""

from uuid import UUID

from sqlalchemy import and_, select, true

from cornerflag.access.team_roles import select_team_ids
from cornerflag.access.visibility import PlayerAccess, get_visible_player
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import PLAYER_ID, VIEWER_ID
from cornerflag.models.city import City
from cornerflag.models.ranking import RankingEntry
from cornerflag.models.team import Membership, Team, TeamRole
from cornerflag.models.user import User
from cornerflag.players.games import MATCH_TOTALS, list_recent_games
from cornerflag.players.schemas import PlayerProfileResponse, PlayerTotals
from cornerflag.rankings.queries import calculate_movement, count_missing_ratings
from cornerflag.rankings.statements import IS_ALL_TIME_ENTRY
from cornerflag.ratings.eligibility import get_rating_eligibility
from cornerflag.summaries import TeamSummary, build_player_summary

PLAYER_TEAM_IDS = select_team_ids(PLAYER_ID)
MANAGED_TEAM_IDS = select_team_ids(VIEWER_ID).where(Membership.role == TeamRole.MANAGER)
# The player's teams and those that the viewer manages, each with whether the player is a member.
TEAM_QUERY = (
    select(Team, Team.id.in_(PLAYER_TEAM_IDS))
    .where(Team.id.in_(PLAYER_TEAM_IDS.union_all(MANAGED_TEAM_IDS)))
    .order_by(Team.search_name)
)
STATISTICS_QUERY = (
    select(City.name.label("city_name"), RankingEntry, MATCH_TOTALS)
    .select_from(User)
    .join(MATCH_TOTALS, true())
    .outerjoin(City, City.id == User.city_id)
    .outerjoin(RankingEntry, and_(RankingEntry.user_id == User.id, IS_ALL_TIME_ENTRY))
    .where(User.id == PLAYER_ID)
)


async def get_player_profile(tx: Transaction, *, viewer_id: UUID, player_id: UUID) -> PlayerProfileResponse:
    """Raises NotFoundError if the viewer may not see the player."""
    player, access = await get_visible_player(tx, viewer_id=viewer_id, player_id=player_id)
    teams = (await tx.session.execute(TEAM_QUERY, {"player_id": player_id, "viewer_id": viewer_id})).all()
    profile = PlayerProfileResponse(
        **dict(build_player_summary(player, access)),
        is_me=player_id == viewer_id,
        is_restricted=access < PlayerAccess.FULL,
        rating_eligibility=await get_rating_eligibility(tx, rater_id=viewer_id, ratee_id=player_id),
        invitable_teams=[TeamSummary.model_validate(team) for team, is_member in teams if not is_member],
    )
    if profile.is_restricted:
        return profile

    statistics = (await tx.session.execute(STATISTICS_QUERY, {"player_id": player_id})).one()
    profile.city_name = statistics.city_name
    profile.city_id = player.city_id
    profile.foot = player.foot
    profile.rating_avg = player.rating_avg
    profile.rating_count = player.rating_count
    profile.missing_rating_count = count_missing_ratings(player.rating_count)
    profile.totals = PlayerTotals.model_validate(statistics)
    profile.teams = [TeamSummary.model_validate(team) for team, is_member in teams if is_member]
    profile.recent_games = await list_recent_games(tx, player_id=player_id)

    if profile.missing_rating_count == 0 and (entry := statistics.RankingEntry):
        profile.score = entry.score
        profile.rank_global = entry.global_rank
        # After a move, the player has no city rank until the next snapshot.
        profile.rank_city = entry.city_rank if entry.city_id == player.city_id else None
        profile.rank_movement = calculate_movement(entry.global_rank, entry.previous_global_rank)
    return profile
