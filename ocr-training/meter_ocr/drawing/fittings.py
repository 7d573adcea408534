"""The round parts of a dial: pointer dials, the leak spinner and approval seals."""

import math

from . import colours
from .canvas import Pixels, Point, circle, line, polygon, resized, towards
from .colours import Colour, grey
from .dice import angle, between, chance, pick, weighted, whole
from .fonts import any_typeface
from .lettering import stamp, typeset


def needle(picture: Pixels, hub: Point, direction: float, length: float, width: float, colour: Colour) -> None:
    shoulders = [towards(hub, direction + turn, width) for turn in (-math.pi / 2, math.pi / 2)]
    polygon(picture, [towards(hub, direction, length), *shoulders], colour)
    circle(picture, hub, width * 1.1, colour)


def pointer_dial(picture: Pixels, centre: Point, radius: float) -> None:
    colour = grey(0, 80) if chance(0.85) else colours.red()
    if chance(0.2):
        circle(picture, centre, radius, colour)
        colour = grey(190, 255)
    elif chance(0.85):
        circle(picture, centre, radius, colour, whole(1, 2))
    typeface = any_typeface()
    for value in range(10):
        direction = math.tau * (value / 10 - 0.25)
        glyph = typeface.digit(value)
        figure = resized(glyph, glyph.shape[1] * radius / 200, radius / 3)
        stamp(picture, figure, towards(centre, direction, radius * 0.7), colour)
        line(picture, towards(centre, direction, radius * 0.9), towards(centre, direction, radius), colour)
    needle(picture, centre, angle(), radius * 0.8, radius * 0.27, colours.red() if chance(0.85) else grey(0, 50))


def spinner(picture: Pixels, centre: Point, radius: float) -> None:
    colour = weighted((4, grey(0, 60)), (1, colours.red()), (1, grey(90, 200)))
    vanes, start = pick((3, 5, 6, 6, 8, 12)), angle()
    circle(picture, centre, radius * between(0.35, 0.8), colour)
    for vane in range(vanes):
        line(picture, centre, towards(centre, start + math.tau * vane / vanes, radius * 0.85), colour, radius * 0.28)
    if chance(0.5):
        circle(picture, centre, radius * 0.2, grey(40, 220))


def seal(picture: Pixels, centre: Point, radius: float) -> None:
    if radius > 30:
        circle(picture, centre, radius, grey(220, 255))
    else:
        circle(picture, centre, radius, colours.ink(), whole(2, 4))
    stamp(picture, typeset(pick(("SNI", "M", "CE", "21", "PA")), radius * 0.6), centre, colours.ink())
