"""A whole meter seen from straight above."""

import math

import numpy as np

from . import colours, fittings, wear
from .canvas import Box, Pixels, Point, circle, filled, line, rectangle, rounded, towards
from .colours import Colour, blend, grey, shade
from .counter import Counter, draw_counter
from .dice import between, chance, normal, pick, sign, weighted, whole
from .lettering import any_words, bar_code, serial_number, stamp, typeset
from .odometer import Wheel
from .subject import MIDDLE, SIDE, Subject


class DialLayout:
    """Finds free room on the dial for each thing printed on it."""

    def __init__(self, radius: float) -> None:
        self.radius = radius
        self.taken: list[Box] = []

    def claim(self, width: float, height: float) -> Point | None:
        for _ in range(8):
            x, y = between(-self.radius, self.radius), between(-self.radius, self.radius)
            box = Box.around((MIDDLE[0] + x, MIDDLE[1] + y), width, height)
            on_dial = math.hypot(abs(x) + 0.42 * width, abs(y) + 0.35 * height) < self.radius
            if on_dial and not any(box.overlaps(other) for other in self.taken):
                self.taken.append(box)
                return box.centre
        return None


def _housing(radius: float, dial: Colour) -> Subject:
    metal = pick((colours.brass, colours.brass, colours.blue, colours.blue, colours.red, colours.anything))()
    body = weighted((5, metal), (1, grey(10, 70)), (2, grey(70, 230)))
    outer = min(SIDE / 2 - 2, radius * between(1.06, 1.5))
    picture, outline = filled(SIDE, SIDE, body), np.zeros((SIDE, SIDE), np.uint8)
    for ring in sorted((between(radius, outer) for _ in range(whole(1, 4))), reverse=True):
        colour = shade(body, between(0.3, 1.4)) if chance(0.7) else grey(10, 230)
        circle(picture, (normal(MIDDLE[0], 3), normal(MIDDLE[1], 3)), ring, colour)
    if chance(0.2):
        knurl, depth, ridges = shade(body, between(0.3, 0.7)), between(0.85, 0.97), whole(25, 110)
        for ridge in range(ridges):
            turn = math.tau * ridge / ridges
            line(picture, towards(MIDDLE, turn, outer * depth), towards(MIDDLE, turn, outer), knurl, 3)
    if chance(0.1):
        rounded(outline, Box.around(MIDDLE, 2 * outer, 1.7 * outer), (255,), between(10, 120))
        rounded(picture, Box.around(MIDDLE, 2 * radius, 1.6 * radius), dial, between(5, 80))
    else:
        circle(outline, MIDDLE, outer, (255,))
        circle(picture, MIDDLE, radius, dial)
    if chance(0.3):
        circle(picture, MIDDLE, radius * between(0.92, 0.98), colours.ink(), whole(1, 4))
    if chance(0.3):
        engraving = typeset(serial_number(), between(20, 36), whole(0, 6))
        stamp(picture, engraving, (MIDDLE[0], MIDDLE[1] + sign() * (radius + outer) / 2), shade(body, 0.4))
    return Subject(picture, outline, outer)


def _place_counter(picture: Pixels, radius: float, wheels: list[Wheel], dial: Colour) -> Counter:
    pitch = int(min(52, radius * between(0.14, 0.22), 1.6 * radius / len(wheels)))
    room = math.sqrt(max(1, (0.95 * radius) ** 2 - (pitch * len(wheels) / 2) ** 2)) - 0.7 * pitch
    height = weighted((4, between(-0.9, -0.25)), (1, between(-0.3, 0.3)), (1, between(0.2, 0.8)))
    return draw_counter(picture, (normal(MIDDLE[0] - 4, 10), MIDDLE[1] + room * height), pitch, wheels, dial)


def _print_beside(subject: Subject, counter: Counter, layout: DialLayout) -> None:
    """Serial numbers and ratings hard against the counter, where they are most easily taken for it."""
    for side in (-1, 1):
        text = serial_number() if chance(0.5) else any_words()
        stencil = typeset(text, counter.pitch * between(0.35, 0.9), pick((0, 0, 0, 2, 5)))
        if chance(0.6) and stencil.shape[1] < 1.5 * layout.radius:
            x, y = counter.window.centre
            y += side * (counter.footprint.height / 2 + stencil.shape[0] * between(0.4, 1))
            box = stamp(subject.picture, stencil, (normal(x, 20), y), colours.ink())
            layout.taken.append(box)
            subject.print_boxes.append(box)


def _print_anywhere(subject: Subject, layout: DialLayout, stencil: Pixels) -> None:
    height, width = stencil.shape
    if centre := layout.claim(width, 0.85 * height):
        colour, label = colours.ink(), Box.around(centre, width + 8, height)
        if chance(0.08):
            rectangle(subject.picture, label, colour)
            colour = grey(200, 255)
        elif chance(0.12):
            rectangle(subject.picture, label, colour, whole(1, 3))
        box = stamp(subject.picture, stencil, centre, colour)
        if width > 2 * height:
            subject.print_boxes.append(box)


def _furnish(subject: Subject, layout: DialLayout, pointer_dials: int, lines: int) -> None:
    parts = [(fittings.spinner, between(20, 45))] * chance(0.85)
    parts += [(fittings.pointer_dial, between(34, 58))] * pointer_dials
    parts += [(fittings.seal, between(14, 26) if chance(0.8) else between(40, 65)) for _ in range(whole(0, 2))]
    for draw, radius in parts:
        if centre := layout.claim(2 * radius, 2 * radius):
            draw(subject.picture, centre, radius)
            subject.print_boxes.append(Box.around(centre, 2 * radius, radius * between(0.4, 0.9)))
    if chance(0.4):
        _print_anywhere(subject, layout, bar_code())
    for index in range(lines):
        size = between(16, 40) if index < 2 else between(11, 24)
        text = any_words() if index else serial_number()
        _print_anywhere(subject, layout, typeset(text, size, pick((0, 0, 0, 0, 2, 6))))


def draw_meter(
    wheels: list[Wheel] | None, *, cover_chance: float = 0, sparse: bool = False, worn: bool = True
) -> Subject:
    """With no wheels it is a gauge that has no counter. `sparse` saves time when only the counter will be seen."""
    radius = between(195, 235)
    tinted = blend(grey(200, 250), pick((colours.anything(), colours.dirt())), between(0.2, 0.5))
    dial = weighted((84, grey(165, 255)), (10, tinted), (4, grey(100, 170)), (2, grey(15, 70)))
    subject, layout = _housing(radius, dial), DialLayout(radius)
    if chance(0.2):
        wear.stripes(subject.picture, (MIDDLE[0] + between(0, 120), MIDDLE[1] + between(20, 110)))
    if wheels:
        subject.counter = _place_counter(subject.picture, radius, wheels, dial)
        layout.taken.append(subject.counter.footprint)
        _print_beside(subject, subject.counter, layout)
    if sparse:
        _furnish(subject, layout, whole(0, 1), whole(2, 4))
    else:
        _furnish(subject, layout, whole(0, 2) if wheels and wheels[-1].red else whole(2, 4), whole(4, 12))
    if worn and (counter := subject.counter):
        if chance(0.06):
            wear.sweep_needle(subject.picture, counter)
        wear.weather(subject.picture, counter.window.centre)
        if chance(cover_chance):
            subject.hidden = wear.cover(subject.picture, counter, dial)
    return subject
