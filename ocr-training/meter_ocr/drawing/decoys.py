"""Things with numbers on them that are not meters, so that the networks learn to say no."""

import math
import string

import numpy as np

from . import colours
from .canvas import Box, Pixels, circle, filled, line, rectangle, resized, rounded, towards
from .colours import Colour, grey
from .dice import angle, between, chance, pick, picks, whole
from .lettering import any_words, figures, stamp, typeset
from .subject import MIDDLE, SIDE, Subject


def _sheet(width: float, height: float, colour: Colour) -> Subject:
    outline = np.zeros((SIDE, SIDE), np.uint8)
    rounded(outline, Box.around(MIDDLE, width, height), (255,), between(0, 20))
    return Subject(filled(SIDE, SIDE, colour), outline, max(width, height) / 2)


def _fitted(text: str, size: float, widest: float) -> Pixels:
    stencil = typeset(text, size, pick((0, 0, 2, 5, 9)))
    return resized(stencil, min(widest, stencil.shape[1]), stencil.shape[0])


def _price() -> str:
    return pick(("Rp", "Rp ", "", "")) + figures(whole(1, 3)) + pick((".", ".", ",", "")) + pick(("000", figures(3)))


def _letters(count: int) -> str:
    return "".join(picks(string.ascii_uppercase, k=count))


def receipt() -> Subject:
    subject, size, colour = _sheet(460, 620, grey(200, 255)), between(16, 30), grey(0, 90)
    ruled = chance(0.4)
    for y in np.arange(50, 600, size * between(1.7, 2.6)).tolist():
        stamp(subject.picture, _fitted(any_words(), size, 200), (210, y), colour)
        amount = _fitted(_price() if chance(0.7) else "0" + figures(whole(4, 7)), size, 190)
        box = stamp(subject.picture, amount, (430, y), colour)
        subject.print_boxes.append(box)
        if ruled:
            rectangle(subject.picture, Box(100, box.y, 440, box.height), colour, 1)
    return subject


def advert() -> Subject:
    subject = _sheet(620, 620, colours.anything())
    for y in range(80, 600, whole(100, 170)):
        stencil = _fitted(_price() if chance(0.7) else any_words(), between(28, 62), 420)
        centre = (between(230, 410), y)
        ground, figure = pick(((grey(215, 255), colours.ink()), (colours.ink(), grey(215, 255))))
        if chance(0.7):
            tag = Box.around(centre, stencil.shape[1], stencil.shape[0]).grown(between(0, 14))
            rounded(subject.picture, tag, ground, between(0, 20))
        subject.print_boxes.append(stamp(subject.picture, stencil, centre, figure))
    return subject


def number_plate() -> Subject:
    ground, figure = pick(((grey(0, 50), grey(210, 255)), (grey(210, 255), grey(0, 50)), ((235, 200, 30), grey(0, 50))))
    subject = _sheet(560, 190, ground)
    rectangle(subject.picture, Box.around(MIDDLE, 540, 170), figure, whole(2, 6))
    text = f"{_letters(whole(1, 2))} {figures(4)} {_letters(whole(1, 3))}"
    box = stamp(subject.picture, _fitted(text, between(60, 85), 510), (320, 298), figure)
    stamp(subject.picture, typeset(f"{figures(2)}.{figures(2)}", 28), (320, 372), figure)
    subject.print_boxes += [box, Box.around(box.centre, box.width * 0.6, box.height), Box.around(MIDDLE, 560, 190)]
    return subject


def digital_clock() -> Subject:
    subject = _sheet(520, 240, colours.anything())
    ground, figure = pick(((grey(0, 40), colours.red()), (grey(0, 40), grey(200, 255)), (grey(150, 220), grey(0, 50))))
    stencil = _fitted(":".join(figures(2) for _ in range(whole(2, 3))), between(55, 95), 430)
    rounded(subject.picture, Box.around(MIDDLE, stencil.shape[1] + 30, stencil.shape[0]), ground, between(0, 20))
    subject.print_boxes.append(stamp(subject.picture, stencil, MIDDLE, figure))
    return subject


def wall_clock() -> Subject:
    subject, colour = _sheet(1, 1, colours.anything()), grey(0, 60)
    subject.radius = 290
    circle(subject.outline, MIDDLE, 290, (255,))
    circle(subject.picture, MIDDLE, 265, grey(200, 255))
    for hour in range(1, 13):
        stamp(subject.picture, typeset(str(hour), 44), towards(MIDDLE, math.tau * (hour - 3) / 12, 215), colour)
    subject.print_boxes.append(stamp(subject.picture, typeset(_letters(6), 24), (320, 220), colour))
    for length, width in ((130, 12), (200, 8), (220, 2)):
        line(subject.picture, MIDDLE, towards(MIDDLE, angle(), length), colour, width)
    return subject


def any_decoy() -> Subject:
    return pick((receipt, receipt, advert, advert, number_plate, number_plate, digital_clock, wall_clock))()
