"""Normalisation of typed text."""

from anyascii import anyascii


def validate_storable_text(text: str) -> str:
    """Return text unchanged. Raises ValueError if PostgreSQL cannot store it."""
    if "\x00" in text or any("\ud800" <= character <= "\udfff" for character in set(text)):
        raise ValueError("text must not contain NUL or unpaired surrogate characters")
    return text


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_search_text(text: str) -> str:
    """Return the lower-case ASCII form by which names are searched and sorted."""
    return collapse_whitespace(anyascii(text).lower().replace("-", " "))
