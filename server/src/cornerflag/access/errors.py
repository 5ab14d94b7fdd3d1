from cornerflag.core.errors import ForbiddenError


class PrivatePlayerError(ForbiddenError):
    code = "private_player"
