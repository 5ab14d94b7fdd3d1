"""Role checks for venues. The dependencies read the `venue_id` or `pitch_id` path parameter."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.orm import contains_eager

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction, Transaction
from cornerflag.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from cornerflag.core.parameters import VENUE_ID, VIEWER_ID, IdExpression, bind_id
from cornerflag.models.venue import Pitch, Venue, VenueOperator

IS_LISTED_VENUE = Venue.closed_at.is_(None)
IS_LISTED_PITCH = Pitch.removed_at.is_(None)


def select_operator_ids(venue_id: IdExpression) -> Select[UUID]:
    return select(VenueOperator.user_id).where(VenueOperator.venue_id == venue_id)


def build_is_operator(user_id: IdExpression) -> ColumnElement[bool]:
    """Return the condition that user_id operates a query's `Venue` row."""
    return exists().where(VenueOperator.venue_id == Venue.id, VenueOperator.user_id == user_id)


LISTED_PITCH_QUERY = (
    select(Pitch)
    .join(Pitch.venue)
    .options(contains_eager(Pitch.venue))
    .where(Pitch.id == bind_id("pitch_id"), IS_LISTED_PITCH, IS_LISTED_VENUE)
)
LISTED_VENUE_QUERY = select(Venue, build_is_operator(VIEWER_ID)).where(Venue.id == VENUE_ID, IS_LISTED_VENUE)


async def get_open_venue(tx: Transaction, *, venue_id: UUID) -> Venue:
    """Raises InvalidInputError for the `venueId` field."""
    venue = await tx.session.get(Venue, venue_id)
    if venue is None or venue.closed_at is not None:
        raise InvalidInputError("venueId", f"venue {venue_id} does not exist")
    return venue


async def get_listed_pitch(tx: Transaction, *, pitch_id: UUID) -> Pitch:
    """Return the pitch with its venue. Raises NotFoundError if it was removed or its venue is closed."""
    pitch = await tx.session.scalar(LISTED_PITCH_QUERY, {"pitch_id": pitch_id})
    if pitch is None:
        raise NotFoundError(f"pitch {pitch_id} does not exist")
    return pitch


async def require_venue_operator(tx: RequestTransaction, current_user: CurrentUser, venue_id: UUID) -> Venue:
    """Return the venue. Raises NotFoundError, or ForbiddenError if the caller does not operate it."""
    result = await tx.session.execute(LISTED_VENUE_QUERY, {"venue_id": venue_id, "viewer_id": current_user.id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"venue {venue_id} does not exist")
    venue, is_operator = row
    if not is_operator:
        raise ForbiddenError(f"caller is not an operator of venue {venue_id}")
    return venue


async def require_pitch_operator(tx: RequestTransaction, current_user: CurrentUser, pitch_id: UUID) -> Pitch:
    """Return the pitch with its venue. Raises as require_venue_operator does."""
    pitch = await get_listed_pitch(tx, pitch_id=pitch_id)
    await require_venue_operator(tx, current_user, pitch.venue_id)
    return pitch


OperatedVenue = Annotated[Venue, Depends(require_venue_operator)]
OperatedPitch = Annotated[Pitch, Depends(require_pitch_operator)]
