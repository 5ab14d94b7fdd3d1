from cornerflag.core.errors import ConflictError, ForbiddenError, InvalidInputError, UnauthorizedError


class EmailAlreadyRegisteredError(ConflictError):
    code = "email_already_registered"


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


class IncorrectCodeError(InvalidInputError):
    code = "incorrect_code"


class CodeExpiredError(InvalidInputError):
    code = "code_expired"


class IncorrectPasswordError(InvalidInputError):
    code = "incorrect_password"
