"""The one source of randomness in the drawings, so that a seed fixes every picture."""

import math
import random
from typing import TypeVar

T = TypeVar("T")

_source = random.Random(0)

seed = _source.seed
between = _source.uniform
whole = _source.randint
pick = _source.choice
picks = _source.choices
normal = _source.gauss


def chance(probability: float) -> bool:
    return _source.random() < probability


def spread(low: float, high: float) -> float:
    """Uniform on a log scale: as likely to double as to halve."""
    return math.exp(between(math.log(low), math.log(high)))


def weighted(*options: tuple[float, T]) -> T:
    return picks([value for _, value in options], [weight for weight, _ in options])[0]


def angle() -> float:
    return between(0, math.tau)


def sign() -> int:
    return pick((-1, 1))
