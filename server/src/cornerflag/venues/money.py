"""Prices and currencies."""

from decimal import Decimal
from typing import Annotated

from babel.numbers import format_currency, get_currency_precision, is_currency
from pydantic import AfterValidator, BeforeValidator, Field, PlainSerializer

from cornerflag.core.errors import InvalidInputError

MAX_PRICE = 99_999_999


def replace_decimal_comma(value: object) -> object:
    return value.strip().replace(",", ".") if isinstance(value, str) else value


def validate_currency(text: str) -> str:
    if not is_currency(text.upper()):
        raise ValueError("currency must be an ISO 4217 code")
    return text.upper()


Currency = Annotated[str, Field(min_length=3, max_length=3), AfterValidator(validate_currency)]
PriceInput = Annotated[Decimal, Field(gt=0, le=MAX_PRICE), BeforeValidator(replace_decimal_comma)]
AmountInput = Annotated[Decimal, Field(ge=0, le=MAX_PRICE), BeforeValidator(replace_decimal_comma)]
# asyncpg reads 10000 as Decimal("1E+4"), which the default serializer would keep.
Money = Annotated[Decimal, PlainSerializer(lambda amount: f"{amount:f}", return_type=str)]


def round_amount(amount: Decimal, currency: str) -> Decimal:
    return round(amount, get_currency_precision(currency))


def validate_amount(amount: Decimal, currency: str, *, field: str) -> Decimal:
    """Return amount with the currency's number of decimals. Raises InvalidInputError if it has more."""
    precision = get_currency_precision(currency)
    # "1,200" is refused although it equals 1.20, because its separator probably marks thousands.
    has_thousands_separator = -int(amount.as_tuple().exponent) > max(precision, 2)
    if has_thousands_separator or round_amount(amount, currency) != amount:
        raise InvalidInputError(field, f"{field} must have at most {precision} decimals in {currency}")
    return round_amount(amount, currency)


def format_amount(amount: Decimal, currency: str) -> str:
    return format_currency(amount, currency, locale="en_GB")
