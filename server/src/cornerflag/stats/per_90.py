"""The one per-90 formula, for amateurs and professionals."""

MATCH_MINUTES = 90


def calculate_per_90(count: int | None, minutes: int) -> float | None:
    """Return count * 90 / minutes to two decimals, or None without a count or minutes."""
    if count is None or minutes == 0:
        return None
    # Integer arithmetic rounds a half up; round() would turn 0.125 into 0.12.
    return (2 * 100 * count * MATCH_MINUTES + minutes) // (2 * minutes) / 100
