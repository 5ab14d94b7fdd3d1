from cornerflag.core.errors import ConflictError, ForbiddenError, UnauthorizedError


class EmailAlreadyRegisteredError(ConflictError):
    code = "email_already_registered"


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
