from cornerflag.core.errors import InvalidInputError


class PlayerUnavailableError(InvalidInputError):
    code = "player_unavailable"
