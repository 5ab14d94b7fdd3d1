"""Assembles a player's profile for one viewer."""

from uuid import UUID

from sqlalchemy import Select, func, select

from cornerflag.access.team_roles import select_team_ids
from cornerflag.access.visibility import PlayerAccess, get_visible_player
from cornerflag.core.database import Transaction
from cornerflag.models.city import City
from cornerflag.models.rating import RatingTotal
from cornerflag.models.team import Membership, Team, TeamRole
from cornerflag.models.user import User
from cornerflag.players.games import get_player_totals, list_recent_games
from cornerflag.players.schemas import PlayerProfileResponse
from cornerflag.rankings.queries import calculate_movement, count_missing_ratings, find_all_time_entry
from cornerflag.ratings.eligibility import get_rating_eligibility
from cornerflag.summaries import TeamSummary, build_player_summary


async def list_teams(tx: Transaction, team_ids: Select[UUID]) -> list[TeamSummary]:
    teams = await tx.session.scalars(select(Team).where(Team.id.in_(team_ids)).order_by(Team.search_name))
    return [TeamSummary.model_validate(team) for team in teams]


async def get_player_profile(tx: Transaction, *, viewer_id: UUID, player_id: UUID) -> PlayerProfileResponse:
    """Raises NotFoundError if the viewer may not see the player."""
    player, access = await get_visible_player(tx, viewer_id=viewer_id, player_id=player_id)
    invitable_team_ids = select_team_ids(viewer_id).where(
        Membership.role == TeamRole.MANAGER, Membership.team_id.not_in(select_team_ids(player_id))
    )
    profile = PlayerProfileResponse(
        **dict(build_player_summary(player, access)),
        is_me=player_id == viewer_id,
        is_restricted=access < PlayerAccess.FULL,
        rating_eligibility=await get_rating_eligibility(tx, rater_id=viewer_id, ratee_id=player_id),
        invitable_teams=await list_teams(tx, invitable_team_ids),
    )
    if profile.is_restricted:
        return profile

    result = await tx.session.execute(
        select(City.name, func.coalesce(RatingTotal.rating_count, 0), RatingTotal.rating_avg)
        .select_from(User)
        .outerjoin(City, City.id == User.city_id)
        .outerjoin(RatingTotal, RatingTotal.user_id == User.id)
        .where(User.id == player_id)
    )
    profile.city_name, rating_count, profile.rating_avg = result.one()
    profile.city_id = player.city_id
    profile.foot = player.foot
    profile.rating_count = rating_count
    profile.missing_rating_count = count_missing_ratings(rating_count)
    profile.totals = await get_player_totals(tx, player_id=player_id)
    profile.teams = await list_teams(tx, select_team_ids(player_id))
    profile.recent_games = await list_recent_games(tx, player_id=player_id)

    if profile.missing_rating_count == 0 and (entry := await find_all_time_entry(tx, user_id=player_id)):
        profile.score = entry.score
        profile.rank_global = entry.global_rank
        # After a move, the player has no city rank until the next snapshot.
        profile.rank_city = entry.city_rank if entry.city_id == player.city_id else None
        profile.rank_movement = calculate_movement(entry.global_rank, entry.previous_global_rank)
    return profile
