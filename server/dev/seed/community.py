"""Seeds the players and teams that the other seed steps build on."""

from dataclasses import dataclass, field
from datetime import timedelta
from itertools import product
from random import Random
from uuid import UUID, uuid4

from cornerflag.auth.passwords import hash_password
from cornerflag.core.database import Transaction
from cornerflag.core.text import normalize_search_text
from cornerflag.models.team import Membership, MembershipStatus, Team, TeamRole
from cornerflag.models.user import Foot, Position, User, Visibility
from cornerflag.runtime import Runtime
from cornerflag.teams.schemas import TeamRequest
from cornerflag.teams.service import create_empty_team
from dev.seed import names
from dev.seed.logins import LOGIN_EMAILS, LOGIN_PASSWORD

MONTEVIDEO_ID = 3441575
LONDON_ID = 2643743
SQUAD_POSITIONS = (
    [Position.MIDFIELDER, Position.FORWARD, Position.DEFENDER] * 4 + [Position.DEFENDER] + [Position.GOALKEEPER] * 2
)


@dataclass
class Community:
    runtime: Runtime
    random: Random
    # By the keys of LOGIN_EMAILS. The player and the manager are in montevideo_teams[0].
    logins: dict[str, User] = field(default_factory=dict)
    montevideo_teams: list[Team] = field(default_factory=list)
    london_teams: list[Team] = field(default_factory=list)
    # By team id. The first member is the manager.
    squads: dict[UUID, list[User]] = field(default_factory=dict)


def build_player(tx: Transaction, random: Random, *, name: str, city_id: int, position: Position) -> User:
    created_at = tx.now - timedelta(days=random.randint(200, 500))
    return User(
        id=uuid4(),
        email=f"{normalize_search_text(name).replace(' ', '.')}@example.com",
        email_confirmed_at=created_at,
        display_name=name,
        birth_year=tx.now.year - random.randint(20, 41),
        position=position,
        foot=random.choices(list(Foot), weights=[2, 7, 1])[0],
        city_id=city_id,
        visibility=Visibility.FRIENDS if random.random() < 0.06 else Visibility.PUBLIC,
        created_at=created_at,
    )


async def seed_city_teams(
    tx: Transaction, community: Community, *, city_id: int, city_names: names.CityNames
) -> list[Team]:
    player_names = [" ".join(pair) for pair in product(city_names.first_names, city_names.surnames)]
    community.random.shuffle(player_names)
    teams = []
    for team_index, team_name in enumerate(city_names.team_names):
        squad = [
            build_player(tx, community.random, name=player_names.pop(), city_id=city_id, position=position)
            for position in SQUAD_POSITIONS
        ]
        tx.session.add_all(squad)
        await tx.session.flush()
        request = TeamRequest(name=team_name, city_id=city_id, is_recruiting=team_index % 3 == 2)
        team = await create_empty_team(tx, creator_id=squad[0].id, request=request)
        tx.session.add_all(
            Membership(
                team_id=team.id,
                user_id=player.id,
                role=TeamRole.MANAGER if player is squad[0] else TeamRole.PLAYER,
                status=MembershipStatus.ACTIVE,
                status_changed_at=player.created_at,
            )
            for player in squad
        )
        community.squads[team.id] = squad
        teams.append(team)
    return teams


async def seed_community(tx: Transaction, runtime: Runtime) -> Community:
    community = Community(runtime, Random(1930))
    community.montevideo_teams = await seed_city_teams(
        tx, community, city_id=MONTEVIDEO_ID, city_names=names.MONTEVIDEO
    )
    community.london_teams = await seed_city_teams(tx, community, city_id=LONDON_ID, city_names=names.LONDON)

    manager, player, *_ = community.squads[community.montevideo_teams[0].id]
    league_admin, operator = (
        build_player(tx, community.random, name=name, city_id=MONTEVIDEO_ID, position=Position.DEFENDER)
        for name in ("Graciela Etchart", "Walter Bonilla")
    )
    tx.session.add_all([league_admin, operator])
    community.logins = {"player": player, "manager": manager, "league_admin": league_admin, "operator": operator}
    for role, user in community.logins.items():
        user.email = LOGIN_EMAILS[role]
        user.password_hash = await hash_password(runtime.settings, LOGIN_PASSWORD)
        user.visibility = Visibility.PUBLIC
    await tx.session.flush()
    return community
