"""The print on a meter that is not its reading: makers, ratings, serial numbers and bar codes."""

import string

import numpy as np

from .canvas import Box, Pixels, Point, resized, wash
from .colours import Colour
from .dice import between, chance, pick, picks, weighted, whole
from .fonts import CAPITAL_HEIGHT, IDEOGRAPHS, LINE_HEIGHT, any_typeface, family

RATINGS = (
    'Qn 1,5 m³/h|Q3=2,5m³/h|Qmax 3m³/h|SNI 2547:2008|ISO 4064|PN 10|MAP 16 bar|1 MPa|DN 15|15 mm|1/2"|R80 H|R100'
    "|Kelas B|Class B|T30|T50|50°C|90°C|x0,1|x0,01|x0.001|x0,0001|B-H A-V|METER AIR|PDAM|LXSG-15E|2021"
).split("|")
FIRST_IDEOGRAPH = 0x6C00


def figures(count: int) -> str:
    return "".join(picks(string.digits, k=count))


def serial_number() -> str:
    prefix = pick(("", "", "", "No ", "No. ", "SN:", "A", "Z", "00", "0000", f"{figures(2)}-", f"{figures(2)} "))
    return prefix + figures(whole(4, 9))


def any_words() -> str:
    kind = weighted((45, "rating"), (15, "serial"), (18, "maker"), (12, "phrase"), (10, "ideographs"))
    if kind == "rating":
        return pick(RATINGS)
    if kind == "serial":
        return serial_number()
    if kind == "maker":
        return "".join(picks(string.ascii_uppercase, k=whole(3, 8)))
    if kind == "phrase":
        return "".join(picks(string.ascii_letters + string.digits + "  .,-/()", k=whole(3, 14)))
    return "".join(chr(FIRST_IDEOGRAPH + whole(0, 300)) for _ in range(whole(2, 7))) + figures(pick((0, 4, 8)))


def typeset(text: str, capital_height: float, tracking: int = 0) -> Pixels:
    """A stencil of one line of text in a random typeface."""
    latin, ideographs = any_typeface(), family(IDEOGRAPHS)[0]
    gap = np.zeros((LINE_HEIGHT, tracking), np.float32)
    letters = [(ideographs if ord(each) >= FIRST_IDEOGRAPH else latin).letter(each) for each in text]
    row = np.hstack([part for letter in letters for part in (letter, gap)])
    scale = capital_height / CAPITAL_HEIGHT
    return resized(row, row.shape[1] * scale * between(0.7, 1.15), LINE_HEIGHT * scale)


def stamp(picture: Pixels, stencil: Pixels, centre: Point, colour: Colour) -> Box:
    box = Box.around(centre, stencil.shape[1], stencil.shape[0])
    wash(picture, stencil, colour, (box.x, box.y))
    return box


def bar_code() -> Pixels:
    width = whole(90, 230)
    bars = np.array([[chance(0.5) for _ in range(int(width / between(1.5, 3.5)))]], np.float32)
    caption = resized(typeset(figures(whole(7, 12)), 18), width, 26)
    return np.vstack([resized(bars, width, whole(18, 50)), caption])
