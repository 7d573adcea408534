"""A counter on its dial: the wheels, the frame around them and the unit beside them."""

from dataclasses import dataclass

from . import colours
from .canvas import Box, Pixels, Point, rectangle, rounded
from .colours import Colour, grey, shade
from .dice import between, chance, pick, weighted, whole
from .lettering import stamp, typeset
from .odometer import Wheel
from .wheels import WheelStyle, any_style, paint_wheels


@dataclass(frozen=True)
class Counter:
    wheels: list[Wheel]
    window: Box
    """What the networks learn to outline: the wheels, at a height between the opening's and the digits'."""
    footprint: Box
    style: WheelStyle

    @property
    def pitch(self) -> float:
        return self.window.width / len(self.wheels)

    @property
    def black_count(self) -> int:
        return sum(not wheel.red for wheel in self.wheels)

    def wheel_centre(self, index: float) -> Point:
        return (self.window.x + self.pitch * (index + 0.5), self.window.centre[1])


def _raised_plate(picture: Pixels, opening: Box, pitch: int, dial: Colour) -> Colour:
    if chance(0.12):
        dial = pick((colours.red(), colours.blue(), grey(10, 70), colours.brass()))
    side, above, below = pitch * between(0.2, 0.9), pitch * between(0.15, 1.3), pitch * between(0.15, 0.7)
    plate = Box(opening.x - side, opening.y - above, opening.width + 2 * side, opening.height + above + below)
    radius = pitch * between(0, 0.4)
    rounded(picture, plate.grown(whole(1, 3)), shade(dial, between(0.4, 0.9)), radius)
    rounded(picture, plate, shade(dial, between(0.85, 1.1)), radius)
    return dial


def _frame(picture: Pixels, opening: Box, black_width: int, style: WheelStyle, dial: Colour) -> tuple[Box, Colour]:
    """Draws one of the usual frames. Returns its outer edge and the colour it leaves between the wheels."""
    colour = weighted((7, grey(0, 60)), (1.2, colours.blue()), (0.5, colours.red()), (0.8, grey(90, 180)))
    has_red = black_width < opening.width
    kind = weighted((35, "solid"), (17, "outline"), (48, "none"))
    if kind == "solid":
        inner = opening.grown(style.pitch * between(0.04, 0.2) if chance(0.45) else 0)
        outer = inner.grown(style.pitch * between(0.04, 0.3))
        radius = style.pitch * between(0, 0.4) if chance(0.6) else 0
        rounded(picture, outer, colour, radius)
        if has_red and chance(0.4):
            split = opening.x + black_width
            rectangle(picture, Box(split, outer.y, outer.right - split, outer.height), style.red_accent)
        rounded(picture, inner, dial, radius / 2)
        return outer, colour if inner == opening and chance(0.6) else dial
    if kind == "outline":
        outer = opening.grown(style.pitch * between(0.08, 0.3))
        split = opening.x + black_width + style.pitch * between(0, 0.7) * chance(0.5) if has_red else outer.right
        rectangle(picture, Box(outer.x, outer.y, split - outer.x, outer.height), colour, whole(2, 5))
        if has_red and chance(0.4):
            split = opening.x + black_width
            rectangle(picture, Box(split, outer.y, outer.right - split, outer.height), style.red_accent, whole(2, 5))
        return outer.grown(3), dial
    return opening, dial


def _markings(picture: Pixels, outer: Box, style: WheelStyle, colour: Colour) -> None:
    size, middle = style.digit_height, outer.centre[1]
    if chance(0.8):
        unit = typeset(pick(("m³", "m³", "m³", "M³")), size * between(0.5, 1.1))
        height, width = unit.shape
        beside = (outer.right + width / 2 + style.pitch * between(0.05, 0.5), middle + height * between(-0.2, 0.3))
        below = (outer.right - style.pitch * between(-0.5, 1.5), outer.bottom + height / 2)
        stamp(picture, unit, beside if chance(0.7) else below, colour)
    if chance(0.08):
        badge = Box.around((outer.x - style.pitch * between(0.75, 1.1), middle), style.pitch * 1.3, size * 1.6)
        rectangle(picture, badge, colour)
        stamp(picture, typeset(pick("MWABRS"), size * 0.6), badge.centre, grey(180, 255))
    elif chance(0.3):
        mounting = typeset(pick("HVAB"), size * between(0.5, 0.9))
        x = outer.x - mounting.shape[1] / 2 - style.pitch * between(0.15, 0.8)
        stamp(picture, mounting, (x, middle + size * between(-0.2, 0.2)), colour)


def draw_counter(picture: Pixels, centre: Point, pitch: int, wheels: list[Wheel], dial: Colour) -> Counter:
    style = any_style(pitch, dial)
    width, height = pitch * len(wheels), style.window_height
    left, top = int(centre[0] - width / 2), int(centre[1] - height / 2)
    opening = Box(left, top, width, height)
    black_width = pitch * sum(not wheel.red for wheel in wheels)
    has_red = black_width < width

    if chance(0.35):
        dial = _raised_plate(picture, opening, pitch, dial)
    outer, surround = _frame(picture, opening, black_width, style, dial)
    red_frame = has_red and (style.needs_red_frame or chance(0.15))
    if red_frame:
        rim = pitch * between(0.08, 0.3)
        frame = Box(left + black_width, top - rim, width - black_width + rim / 2, height + 2 * rim)
        rectangle(picture, frame, style.red_accent)
    picture[top : top + height, left : left + width] = paint_wheels(wheels, style, surround, red_frame)

    print_colour = grey(0, 60) if sum(dial) > 270 else grey(180, 255)
    if has_red and chance(0.5):
        comma = typeset(",", style.digit_height * between(0.8, 1.4))
        stamp(picture, comma, (left + black_width, outer.bottom - style.digit_height * 0.1), print_colour)
    _markings(picture, outer, style, print_colour)
    window = Box.around(opening.centre, width, (height + 1.5 * style.digit_height) / 2)
    return Counter(wheels, window, Box(outer.x, outer.y, outer.width + 1.3 * pitch, outer.height), style)
