"""What years in the ground do to a meter's glass, and what may lie on it."""

import math

import cv2
import numpy as np

from . import colours
from .canvas import Box, Pixels, Point, circle, line, noise, towards, unit, wash
from .colours import Colour, grey, shade
from .counter import Counter
from .dice import angle, between, chance, normal, pick, sign, spread, weighted, whole
from .fittings import needle

PATCH = 240


def _near(centre: Point, reach_x: float, reach_y: float) -> Point:
    return (normal(centre[0], reach_x), normal(centre[1], reach_y))


def drops(picture: Pixels, centre: Point) -> None:
    rim, glint = grey(40, 130), grey(200, 255)
    for _ in range(whole(12, 80)):
        x, y = _near(centre, 110, 55)
        radius = spread(2, 12)
        size = (int(radius), int(radius * between(0.7, 1.3)))
        cv2.ellipse(picture, (int(x), int(y)), size, 0, 200, 200 + whole(60, 260), rim, 1, cv2.LINE_AA)
        circle(picture, (x + radius * 0.3, y + radius * 0.3), radius * 0.2, glint)


def weather(picture: Pixels, centre: Point) -> None:
    """Scratches, specks and drops: nuisances that a person still reads through."""
    for _ in range(pick((0, 0, 0, 1, 2, 6))):
        start = _near(centre, 130, 70)
        line(picture, start, _near(start, 110, 110), grey(30, 255), pick((1, 1, 1, 2, 3)))
    if chance(0.25):
        colour = pick((colours.dirt(), grey(0, 80), grey(200, 255)))
        for _ in range(whole(10, 80)):
            circle(picture, _near(centre, 130, 90), spread(1, 5), colour)
    if chance(0.13):
        drops(picture, centre)


def sweep_needle(picture: Pixels, counter: Counter) -> None:
    """The long centre pointer of some makes, lying across the wheels."""
    target = counter.wheel_centre(between(-0.5, len(counter.wheels) - 0.5))
    direction, reach = -math.pi / 2 + normal(0, 0.6), counter.pitch * between(1.8, 3.5)
    colour = colours.red() if chance(0.7) else grey(0, 60)
    length, width = reach + counter.pitch * between(0.3, 2), counter.pitch * between(0.08, 0.3)
    needle(picture, towards(target, direction, -reach), direction, length, width, colour)


def _patch(half_width: float, half_height: float) -> Pixels:
    """The stencil of a splash of mud, or of something straight-edged such as tape or a leaf."""
    axis = np.arange(PATCH, dtype=np.float32) - PATCH / 2
    across, down = axis[None, :], axis[:, None]
    if chance(0.45):
        tilt = normal(0, 0.1)
        distance = np.maximum(np.abs(across + tilt * down) / half_width, np.abs(down - tilt * across) / half_height)
        return unit((1 - distance) * spread(8, 40) + 0.5)
    distance = np.hypot(across / half_width, down / half_height) + noise((PATCH, PATCH), 2, 5) * between(0, 0.22)
    return unit((1 - distance) * spread(3, 25) + 0.5)


def cover(picture: Pixels, counter: Counter, dial: Colour, index: int | None = None) -> list[float]:
    """Drops something opaque on or near a wheel. Returns the share of each wheel's digit that it hides."""
    last, count = counter.black_count - 1, len(counter.wheels)
    aimed = index is not None
    if index is None:
        index = weighted((5, last), (1, 0), (2, whole(0, count - 1)), (1.5, whole(-2, count + 1)))
    x, y = _near(counter.wheel_centre(index), counter.pitch * 0.12, counter.window.height * 0.1)
    half_width, half_height = counter.pitch * between(0.45, 1), counter.window.height * between(0.45, 1.1)
    if not aimed and chance(0.28):
        y += sign() * (half_height + counter.window.height * between(0.2, 0.7))
    if index == count - 1 and chance(0.35):
        overhang = counter.pitch * between(0, 1)
        x, half_width = x + overhang, half_width + overhang
    stencil = _patch(half_width, half_height)
    colour = weighted((4, colours.dirt()), (2, grey(0, 255)), (1, grey(235, 255)), (1, colours.anything()), (0.7, dial))
    area = Box.around((int(x), int(y)), PATCH, PATCH)
    wash(picture, stencil, colour, (area.x, area.y))
    if chance(0.6):
        grain = unit(noise(stencil.shape, 4, 7) * 0.3 + 0.3) * between(0, 0.85)
        wash(picture, stencil * grain, shade(colour, 0.5), (area.x, area.y))

    hidden = []
    for wheel in range(count):
        digit = Box.around(counter.wheel_centre(wheel), counter.pitch / 2, counter.window.height * 0.6)
        rows = slice(max(0, int(digit.y - area.y)), max(0, int(digit.bottom - area.y)))
        columns = slice(max(0, int(digit.x - area.x)), max(0, int(digit.right - area.x)))
        hidden.append(float(stencil[rows, columns].sum()) / (digit.width * digit.height))
    return hidden


def stripes(picture: Pixels, centre: Point) -> None:
    """The slanted bars that some makers print as a trade mark."""
    colour, direction, width = pick((colours.red(), colours.blue())), angle(), between(6, 22)
    for bar in range(whole(1, 3)):
        middle = towards(centre, direction + math.pi / 2, 2 * width * bar)
        line(picture, towards(middle, direction, -70), towards(middle, direction, 70), colour, width)
