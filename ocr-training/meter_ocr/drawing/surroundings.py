"""What lies around a meter: earth, concrete, tiles, pipes, weeds, its lid, a camera's date stamp."""

import math

import cv2
import numpy as np

from . import colours
from .canvas import Box, Pixels, Point, circle, filled, line, noise, polygon, rectangle, towards, unit, wash
from .colours import Colour, blend, grey, shade
from .dice import angle, between, chance, normal, pick, spread, weighted, whole
from .lettering import any_words, figures, serial_number, stamp, typeset

# Sizes below are for a picture of this side, and scale with it.
BASE_SIDE = 192


def _material() -> Colour:
    return pick(
        (grey(5, 70), grey(40, 220), colours.mud(), colours.dirt(), blend(colours.anything(), grey(0, 200), 0.6))
    )


def pipe(picture: Pixels, through: Point, reach: float, width: float, colour: Colour) -> None:
    direction = angle()
    ends = towards(through, direction, -reach), towards(through, direction, reach)
    for share, light in ((1, 0.55), (0.7, 0.9), (0.2, 1.3)):
        line(picture, *ends, shade(colour, light), width * share)


def _litter(picture: Pixels, scale: float) -> None:
    at = (between(0, picture.shape[1]), between(0, picture.shape[0]))
    colour = weighted((5, _material()), (1, colours.brass()), (1, colours.anything()), (1, grey(150, 255)))
    kind = weighted((30, "pipe"), (15, "ribs"), (10, "weed"), (18, "pebble"), (27, "shard"))
    direction = angle()
    if kind == "pipe":
        pipe(picture, at, between(20, 200) * scale, spread(2, 40) * scale, colour)
    elif kind == "ribs":
        step, reach, across = between(2.5, 12) * scale, between(4, 16) * scale, direction + math.pi / 2
        for rib in range(whole(4, 14)):
            middle = towards(at, direction, rib * step)
            line(picture, towards(middle, across, -reach), towards(middle, across, reach), colour, step * 0.4)
    elif kind == "weed":
        for _ in range(whole(4, 12)):
            line(picture, at, towards(at, normal(direction, 0.6), between(15, 70) * scale), colours.algae(), 2 * scale)
    elif kind == "pebble":
        axes = (int(between(3, 50) * scale), int(between(3, 50) * scale))
        cv2.ellipse(picture, (int(at[0]), int(at[1])), axes, whole(0, 180), 0, 360, colour, pick((-1, -1, 1, 3)))
    else:
        size = between(4, 45) * scale
        polygon(picture, [(normal(at[0], size), normal(at[1], size)) for _ in range(whole(3, 6))], colour)


def ground(side: int) -> Pixels:
    picture, scale = filled(side, side, _material()), side / BASE_SIDE
    wash(picture, unit(noise(picture.shape, 1, 7) * between(0.05, 0.6) + 0.5), _material())
    if chance(0.2):
        step, lean, grout = between(8, 70) * scale, normal(0, 40), grey(20, 220)
        for offset in np.arange(-60, side + 60, step).tolist():
            line(picture, (offset, 0), (offset + lean, side), grout)
            if step > 25:
                line(picture, (0, offset), (side, offset - lean), grout)
    for _ in range(whole(0, 14)):
        _litter(picture, scale)
    return picture


def plumbing(picture: Pixels, centre: Point, radius: float) -> None:
    if chance(0.7):
        colour = pick((colours.brass(), grey(20, 230), colours.blue(), colours.mud()))
        pipe(picture, centre, 2 * picture.shape[0], radius * between(0.35, 0.7), colour)
    if chance(0.45):
        lid, colour = towards(centre, angle(), radius * 1.7), pick((colours.blue(), grey(10, 70), colours.anything()))
        circle(picture, lid, radius * 0.9, colour)
        circle(picture, lid, radius * 0.8, shade(colour, 0.7))
        stamp(picture, typeset(any_words(), max(4, radius * 0.15)), lid, grey(100, 255))


def date_stamp(picture: Pixels) -> None:
    moment = f"20{figures(2)}-{figures(2)}-{figures(2)} {figures(2)}:{figures(2)}:{figures(2)}"
    text = typeset(pick((moment, serial_number(), any_words())), between(4, 13))
    stencil = np.rot90(text, pick((0, 0, 1, 3)))
    at = (between(0, picture.shape[1]), between(0, picture.shape[0]))
    colour = pick((colours.red(), grey(220, 255), colours.anything()))
    if chance(0.5):
        label = Box.around(at, stencil.shape[1] + 4, stencil.shape[0] + 2)
        rectangle(picture, label, pick((grey(220, 255), (230, 220, 40))))
        colour = colours.ink()
    stamp(picture, stencil, at, colour)
