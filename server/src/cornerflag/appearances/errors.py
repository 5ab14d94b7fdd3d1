from cornerflag.core.errors import ConflictError, ForbiddenError


class FixtureNotPlayedError(ConflictError):
    code = "fixture_not_played"


class NotFixtureMemberError(ForbiddenError):
    code = "not_fixture_member"


class AppearanceRemovedError(ForbiddenError):
    code = "appearance_removed"


class AppearanceRatedError(ForbiddenError):
    code = "appearance_rated"


class DuplicateAppearanceError(ConflictError):
    code = "duplicate_appearance"
