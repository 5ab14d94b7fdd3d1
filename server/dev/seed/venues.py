"""Seeds invented venues in Montevideo and London."""

from decimal import Decimal
from typing import Literal, NamedTuple

from cornerflag.core.database import Transaction
from cornerflag.models.venue import Facility, Surface
from cornerflag.venues.schemas import OpeningPeriod, PeakPriceRequest, PitchRequest, VenueRequest
from cornerflag.venues.service import create_pitch, create_venue
from dev.seed.community import LONDON_ID, MONTEVIDEO_ID, Community

LOGIN_VENUE_COUNT = 2
PRICE_FACTORS = {5: Decimal(1), 7: Decimal("1.5"), 11: Decimal(2)}


class VenueSeed(NamedTuple):
    name: str
    address: str
    lat: float
    lng: float
    surface: Surface
    pitch_sizes: list[Literal[5, 7, 11]]
    base_price: int


MONTEVIDEO_VENUES = [
    VenueSeed("Complejo La Farola", "Durazno 1480", -34.9105, -56.1840, Surface.ARTIFICIAL, [5, 5, 7], 1600),
    VenueSeed("Parque del Ombú", "Av. Ricaldoni 2650", -34.8960, -56.1560, Surface.GRASS, [7, 11], 1800),
    VenueSeed("El Galpón de Aguada", "Panamá 1215", -34.8875, -56.1915, Surface.HARD, [5, 5], 1200),
    VenueSeed("Canchas Brisa del Plata", "Solano García 2540", -34.9225, -56.1580, Surface.ARTIFICIAL, [5, 7], 1900),
    VenueSeed("Puertito Fútbol Club", "Av. Rivera 3810", -34.9010, -56.1270, Surface.ARTIFICIAL, [5, 5, 7], 1700),
    VenueSeed("Los Rosales del Prado", "Av. Buschental 3420", -34.8620, -56.2020, Surface.GRASS, [11, 11], 1500),
    VenueSeed("La Cantera de Malvín", "Av. Italia 4960", -34.8860, -56.1020, Surface.ARTIFICIAL, [5, 7, 11], 1400),
    VenueSeed("Estación Unión", "Av. 8 de Octubre 3725", -34.8760, -56.1400, Surface.ARTIFICIAL, [5, 5], 1300),
]
LONDON_VENUES = [
    VenueSeed("Canalside Arena", "12 Towpath Road", 51.5362, -0.0890, Surface.ARTIFICIAL, [5, 5, 7], 48),
    VenueSeed("Lea Meadow Pitches", "3 Osier Lane", 51.5570, -0.0310, Surface.GRASS, [11, 11], 45),
    VenueSeed("The Arches Five-a-side", "41 Viaduct Street", 51.4985, -0.1010, Surface.HARD, [5, 5], 42),
]
OPENING_PERIODS = [
    OpeningPeriod(weekday=weekday, opens_at=opens_at, closes_at=closes_at)
    for weekdays, opens_at, closes_at in [
        ((1, 2, 3, 4), "13:00", "23:00"),
        ((5,), "13:00", "01:00"),
        ((6, 7), "09:00", "22:00"),
    ]
    for weekday in weekdays
]


def build_pitch_requests(seed: VenueSeed, *, label: str, currency: str, peak_surcharge: int) -> list[PitchRequest]:
    requests = []
    for number, size in enumerate(seed.pitch_sizes, start=1):
        price = seed.base_price * PRICE_FACTORS[size]
        peak = PeakPriceRequest(
            weekdays=[1, 2, 3, 4, 5], starts_at="19:00", ends_at="22:00", price=price + peak_surcharge
        )
        requests.append(
            PitchRequest(
                name=f"{label} {number}",
                size=size,
                slot_minutes=90 if size == 11 else 60,
                price_per_slot=price,
                currency=currency,
                peak_prices=[peak],
            )
        )
    return requests


async def seed_venues(tx: Transaction, community: Community) -> None:
    optional_facilities = [facility for facility in Facility if facility != Facility.FLOODLIGHTS]
    for seeds, teams, city_id, timezone, label, currency, peak_surcharge in [
        (MONTEVIDEO_VENUES, community.montevideo_teams, MONTEVIDEO_ID, "America/Montevideo", "Cancha", "UYU", 300),
        (LONDON_VENUES, community.london_teams, LONDON_ID, "Europe/London", "Pitch", "GBP", 6),
    ]:
        for index, seed in enumerate(seeds):
            is_login_venue = city_id == MONTEVIDEO_ID and index < LOGIN_VENUE_COUNT
            operator = community.logins["operator"] if is_login_venue else community.squads[teams[-1].id][index]
            request = VenueRequest(
                name=seed.name,
                address=seed.address,
                city_id=city_id,
                lat=seed.lat,
                lng=seed.lng,
                timezone=timezone,
                surface=seed.surface,
                facilities=[Facility.FLOODLIGHTS, *community.random.sample(optional_facilities, 3)],
                open_hours=OPENING_PERIODS,
            )
            venue = await create_venue(tx, operator_id=operator.id, request=request)
            for pitch in build_pitch_requests(seed, label=label, currency=currency, peak_surcharge=peak_surcharge):
                await create_pitch(tx, venue_id=venue.id, request=pitch)
