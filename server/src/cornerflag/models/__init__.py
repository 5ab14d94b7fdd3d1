"""Imports every table, so that Base.metadata is complete."""

from cornerflag.models import (
    appearance,
    auth,
    booking,
    city,
    event,
    fixture,
    friendship,
    league,
    notification,
    photo,
    team,
    user,
    venue,
)

__all__ = [
    "appearance",
    "auth",
    "booking",
    "city",
    "event",
    "fixture",
    "friendship",
    "league",
    "notification",
    "photo",
    "team",
    "user",
    "venue",
]
