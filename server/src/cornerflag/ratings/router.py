from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.ratings import lineups, service
from cornerflag.ratings.schemas import FixtureLineupsResponse, RatingBatchRequest, RatingRequest, RatingResponse

router = APIRouter(tags=["ratings"])


@router.get("/fixtures/{fixture_id}/lineups")
async def get_fixture_lineups(
    tx: RequestTransaction, current_user: CurrentUser, fixture_id: UUID
) -> FixtureLineupsResponse:
    return await lineups.get_fixture_lineups(tx, fixture_id=fixture_id, viewer_id=current_user.id)


@router.put("/fixtures/{fixture_id}/ratings/{ratee_id}")
async def save_rating(
    tx: RequestTransaction, current_user: CurrentUser, fixture_id: UUID, ratee_id: UUID, body: RatingRequest
) -> RatingResponse:
    [rating_id] = await service.save_ratings(
        tx, fixture_id=fixture_id, rater_id=current_user.id, scores={ratee_id: body.score}
    )
    return RatingResponse(id=rating_id, fixture_id=fixture_id, ratee_id=ratee_id, score=body.score)


@router.put("/fixtures/{fixture_id}/ratings", status_code=204)
async def save_rating_batch(
    tx: RequestTransaction, current_user: CurrentUser, fixture_id: UUID, body: RatingBatchRequest
) -> None:
    """Saves all of the ratings or none. The last score of a repeated rateeId applies."""
    scores = {rating.ratee_id: rating.score for rating in body.ratings}
    await service.save_ratings(tx, fixture_id=fixture_id, rater_id=current_user.id, scores=scores)
