from cornerflag.core.errors import ConflictError


class LastAdminError(ConflictError):
    code = "last_admin"


class AdminLimitError(ConflictError):
    code = "admin_limit_reached"
