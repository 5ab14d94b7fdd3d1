from cornerflag.core.errors import InvalidInputError


class BelowMinimumAgeError(InvalidInputError):
    code = "below_minimum_age"
