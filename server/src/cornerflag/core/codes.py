"""Short random codes that people read aloud and type."""

import re
import secrets

# Omits 0, 1, I, L and O, which are easy to confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
# The query or fragment that some messengers append to a link.
LINK_SUFFIX_PATTERN = re.compile(r"(?<=[\w/])[?#]\S*$")


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Upper-case a typed code or a pasted link that ends in one, and remove separators."""
    last_segment = LINK_SUFFIX_PATTERN.sub("", text).rstrip("/ ").rpartition("/")[2]
    return "".join(character for character in last_segment.upper() if character.isalnum())
