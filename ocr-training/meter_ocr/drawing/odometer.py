"""Where each wheel of a counter stands, and what that position is to be read as."""

from dataclasses import dataclass

from .dice import between, chance, normal, weighted, whole

# A rolling wheel counts as the next digit from half-way, a little later where red wheels drive it.
TURNING_POINT = 0.5
TURNING_POINT_WITH_RED = 0.6


@dataclass(frozen=True)
class Wheel:
    digit: int
    """The digit at rest, or the one on its way out."""
    roll: float
    """How far the wheel has turned towards the next digit, 0..1."""
    reads_as: int
    red: bool


def resting(black: str, red: str = "") -> list[Wheel]:
    return [Wheel(int(each), 0, int(each), index >= len(black)) for index, each in enumerate(black + red)]


def any_wheel_counts() -> tuple[int, int]:
    return weighted(
        *((9, (5, 3)), (5, (5, 0)), (3, (4, 0)), (1, (4, 1)), (2, (4, 2)), (2, (4, 3)), (1.5, (4, 4))),
        *((1, (5, 1)), (1.5, (5, 2)), (0.5, (5, 4)), (1, (6, 0)), (0.5, (6, 1)), (1, (6, 2)), (0.3, (6, 3))),
    )


def any_wheels() -> list[Wheel]:
    """A random reading. Carries are far commoner than in life, because they are the hard case."""
    black, red = any_wheel_counts()
    used = min(black, weighted((0.25, 0), (1, 1), (2, 2), (4, 3), (2.5, 4), (2, 6)))
    digits = [0] * (black - used) + [whole(0, 9) for _ in range(used + red)]
    turning_point = TURNING_POINT_WITH_RED if red else TURNING_POINT
    roll = between(0, 1) if chance(0.8 if red else 0.55) else 0.0
    if abs(roll - turning_point) < 0.07 and chance(0.7):
        roll = between(0, 1)
    if roll and chance(0.16 if red else 0.25):
        nines = weighted((2, whole(1, red + 1)), (1, red + 1), (0.4, red + 2))
        digits[-nines:] = [9] * nines

    wheels: list[Wheel] = []
    driven, slack = roll > 0, 0.0
    for index in reversed(range(black + red)):
        digit = digits[index]
        own_roll = min(1.0, max(0.0, roll + slack)) if driven else 0.0
        reads_as = (digit + (driven and roll > turning_point)) % 10
        wheels.insert(0, Wheel(digit, own_roll, reads_as, index >= black))
        # The gears have play, so a carried wheel runs a little ahead of or behind its driver.
        driven, slack = driven and digit == 9, normal(0, 0.08)
    return wheels
