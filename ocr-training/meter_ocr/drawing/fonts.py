"""The typefaces of the drawings. All are Debian packages under open licences (see docs/ocr.md)."""

import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from .canvas import Pixels, resized
from .dice import picks

FONT_ROOT = Path("/usr/share/fonts")
DIGIT_HEIGHT = 64
ZERO_WIDTH = 40
LINE_HEIGHT = 36
CAPITAL_HEIGHT = 23

# File name patterns, with how often each family is drawn: wheels are mostly DIN or Helvetica-like.
FAMILIES = {
    r"Liberation(Sans|SansNarrow)-(Regular|Bold)": 12,
    r"FreeSans(Bold)?": 8,
    r"Roboto(Condensed)?-(Light|Regular|Medium|Bold)": 10,
    r"routed-gothic(-narrow|-wide)?": 10,
    r"OSP-DIN": 7,
    r"osifont": 4,
    r"BIZUDP?Gothic-(Regular|Bold)": 6,
    r"Mplus[12]-(Light|Regular|Medium|Bold)": 4,
    r"OpenSans-(Light|Regular|Semibold|Bold|CondBold|CondLight)": 4,
    r"Lato-(Light|Regular|Bold)": 2,
    r"Inter-(Light|Regular|Medium|Bold)": 4,
    r"B612-(Regular|Bold)": 2,
    r"DejaVuSans(Condensed)?(-Bold)?": 3,
    r"LeagueSpartan-(Light|Regular|Medium)": 2,
    r"Quicksand-(Regular|Medium|Bold)": 2,
    r"Play-(Regular|Bold)": 2,
    r"OCRB": 2,
    r"LiberationSerif-Bold": 0.5,
}
IDEOGRAPHS = "wqy-microhei"


@dataclass(frozen=True)
class Typeface:
    path: Path

    @cache  # noqa: B019 - typefaces live as long as the process
    def digit(self, value: int) -> Pixels:
        """The digit cut to its ink, DIGIT_HEIGHT tall, and as wide as it is beside a ZERO_WIDTH zero."""
        glyph = self._ink(str(value))
        return resized(glyph, glyph.shape[1] * ZERO_WIDTH / self._ink("0").shape[1], DIGIT_HEIGHT)

    @cache  # noqa: B019
    def letter(self, character: str) -> Pixels:
        font = _load(self.path, 32)
        sheet = Image.new("L", (max(2, int(font.getlength(character))), LINE_HEIGHT))
        ImageDraw.Draw(sheet).text((0, 29), character, font=font, fill=255, anchor="ls")
        return np.asarray(sheet, np.float32) / 255

    def _ink(self, character: str) -> Pixels:
        sheet = Image.new("L", (200, 200))
        ImageDraw.Draw(sheet).text((40, 150), character, font=_load(self.path, 100), fill=255, anchor="ls")
        return np.asarray(sheet.crop(sheet.getbbox()), np.float32) / 255


@cache
def _load(path: Path, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(path, size)


@cache
def family(pattern: str) -> list[Typeface]:
    paths = {path.stem: path for path in sorted(FONT_ROOT.rglob("*.[ot]t[fc]")) if re.fullmatch(pattern, path.stem)}
    if not paths:
        raise FileNotFoundError(f"No font matches {pattern}. Install the packages in font-packages.txt.")
    return [Typeface(path) for path in paths.values()]


def any_typeface() -> Typeface:
    return picks(family(picks(list(FAMILIES), list(FAMILIES.values()))[0]))[0]
