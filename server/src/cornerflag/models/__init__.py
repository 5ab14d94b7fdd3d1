"""Imports every table, so that Base.metadata is complete."""

from cornerflag.models import (
    appearance,
    auth,
    booking,
    calendar_subscription,
    city,
    event,
    fixture,
    friendship,
    league,
    notification,
    photo,
    reminder,
    report,
    team,
    user,
    venue,
)

__all__ = [
    "appearance",
    "auth",
    "booking",
    "calendar_subscription",
    "city",
    "event",
    "fixture",
    "friendship",
    "league",
    "notification",
    "photo",
    "reminder",
    "report",
    "team",
    "user",
    "venue",
]
