from cornerflag.core.errors import ConflictError, ForbiddenError, NotFoundError


class InviteNotFoundError(NotFoundError):
    code = "invite_not_found"


class InviteExpiredError(ConflictError):
    code = "invite_expired"


class InviteRequiredError(ForbiddenError):
    code = "invite_required"


class DuplicateMembershipError(ConflictError):
    code = "duplicate_membership"


class LastManagerError(ConflictError):
    code = "last_manager"
