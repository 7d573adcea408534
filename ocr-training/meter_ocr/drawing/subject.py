"""A flat, unlit thing to be photographed: a meter's face or a decoy."""

from dataclasses import dataclass, field

from .canvas import Box, Pixels
from .counter import Counter

SIDE = 640
MIDDLE = (SIDE / 2, SIDE / 2)


@dataclass
class Subject:
    picture: Pixels
    outline: Pixels
    """255 where the subject is, 0 where the background shows."""
    radius: float
    counter: Counter | None = None
    hidden: list[float] = field(default_factory=list)
    """For each wheel, the share of it that is covered; empty when nothing lies on the glass."""
    print_boxes: list[Box] = field(default_factory=list)
    """Print and fittings that could be mistaken for a counter."""
