"""The caller's own profile."""

from cornerflag.auth.email_codes import CODE_LIFETIME
from cornerflag.cities.service import get_city
from cornerflag.core.database import Transaction
from cornerflag.models.user import User, Visibility
from cornerflag.profiles.errors import BelowMinimumAgeError
from cornerflag.profiles.schemas import MeResponse, ProfileRequest
from cornerflag.summaries import CitySummary

MINIMUM_AGE = 13
ADULT_AGE = 18


async def get_own_profile(tx: Transaction, *, user: User) -> MeResponse:
    city = await get_city(tx, city_id=user.city_id) if user.city_id else None
    return MeResponse(
        id=user.id,
        email=user.email,
        is_email_confirmed=user.email_confirmed_at is not None,
        sign_up_code_expires_at=user.created_at + CODE_LIFETIME,
        has_password=user.password_hash is not None,
        needs_new_password=user.needs_new_password,
        is_profile_complete=city is not None,
        display_name=user.display_name,
        photo_url=user.photo_url,
        birth_year=user.birth_year,
        position=user.position,
        foot=user.foot,
        city=CitySummary.model_validate(city) if city else None,
        visibility=user.visibility,
    )


async def update_profile(tx: Transaction, *, user: User, profile: ProfileRequest) -> None:
    """Save the profile; a minor's is always friends-only. Raises BelowMinimumAgeError or InvalidInputError."""
    city = await get_city(tx, city_id=profile.city_id)
    visibility = profile.visibility
    if profile.birth_year is not None:
        age_at_year_end = tx.now.year - profile.birth_year
        if age_at_year_end < MINIMUM_AGE:
            latest_year = tx.now.year - MINIMUM_AGE
            raise BelowMinimumAgeError(
                "birthYear", f"birthYear must be at most {latest_year}, got {profile.birth_year}"
            )
        # Only the year is known, so a player who turns 18 this year may still be 17.
        if age_at_year_end <= ADULT_AGE:
            visibility = Visibility.FRIENDS
    user.display_name = profile.display_name
    user.position = profile.position
    user.foot = profile.foot
    user.city_id = city.id
    user.birth_year = profile.birth_year
    user.visibility = visibility
    tx.publish_user_change([user.id], "me", "players")
