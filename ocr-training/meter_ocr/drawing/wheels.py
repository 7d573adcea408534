"""Paints the row of number wheels seen through a counter's window."""

from dataclasses import dataclass

import cv2
import numpy as np

from . import colours
from .canvas import Box, Pixels, filled, line, noise, rectangle, resized, unit, wash
from .colours import Colour, blend, grey, shade
from .dice import between, chance, normal, pick, weighted, whole
from .fonts import DIGIT_HEIGHT, ZERO_WIDTH, any_typeface
from .odometer import Wheel

GLYPH_MARGIN = 4


@dataclass(frozen=True)
class Paint:
    ground: Colour
    figure: Colour


@dataclass(frozen=True)
class WheelStyle:
    """What all the wheels of one make of counter share. Lengths are in pixels."""

    pitch: int
    window_height: int
    digit_height: float
    digit_width: float
    step: float
    gap: float
    separate_windows: bool
    dark: bool
    black: Paint
    red: Paint
    red_accent: Colour
    needs_red_frame: bool
    glyphs: list[Pixels]


def _reshaped(glyph: Pixels) -> Pixels:
    """Moves a digit's waist and squares or pinches its curves, as makers who cut their own digits do."""

    def warp(size: int, shift: float, swell: float) -> Pixels:
        along = np.linspace(0, np.pi, size)
        return np.arange(size) + size * (shift * np.sin(along) + swell * np.sin(2 * along))

    height, width = glyph.shape
    columns, rows = np.meshgrid(warp(width, 0, normal(0, 0.025)), warp(height, normal(0, 0.04), normal(0, 0.015)))
    return cv2.remap(glyph, columns.astype(np.float32), rows.astype(np.float32), cv2.INTER_LINEAR)


def _drafted_one(stroke: int) -> Pixels:
    """The 1 of technical lettering: a bare stem, or one with a flag so long that it nearly makes a 4 or a 7."""
    reach, drop = whole(12, 26) * chance(0.8), whole(12, 28)
    glyph = np.zeros((DIGIT_HEIGHT, reach + stroke + 1), np.float32)
    top = (reach + stroke // 2, stroke // 2)
    line(glyph, top, (top[0], DIGIT_HEIGHT), (1,), stroke)
    line(glyph, top, (stroke / 2, drop), (1,), stroke * 0.9)
    return glyph


def _any_glyphs(thin: bool) -> list[Pixels]:
    """Ten digits, some borrowed from other typefaces, at a random stroke weight."""
    typeface = any_typeface()
    glyphs = [(any_typeface() if chance(0.25 if value == 1 else 0.1) else typeface).digit(value) for value in range(10)]
    if chance(0.5):
        glyphs = [_reshaped(glyph) for glyph in glyphs]
    if chance(0.3):
        glyphs[1] = _drafted_one(stroke=int(glyphs[0][DIGIT_HEIGHT // 2].sum() / 2))
    glyphs = [np.pad(glyph, GLYPH_MARGIN) for glyph in glyphs]
    inked, pen = float(glyphs[0].mean()), np.ones((3, 3), np.uint8)
    if inked > 0.26 and chance(0.6 if thin else 0.35):
        return [cv2.erode(glyph, pen, iterations=1 + (inked > 0.4 and chance(0.5))) for glyph in glyphs]
    if inked < 0.34 and chance(0.3):
        return [cv2.dilate(glyph, pen) for glyph in glyphs]
    return glyphs


def any_style(pitch: int, dial: Colour) -> WheelStyle:
    digit_height = pitch * (between(0.55, 1.05) if chance(0.7) else between(0.95, 1.35))
    dark = chance(0.3)
    slender = chance(0.5 if dark else 0.25)
    digit_width = min(pitch * 0.75, digit_height * (between(0.3, 0.48) if slender else between(0.4, 0.76)))
    light_ground = shade(dial, between(0.5, 1.08)) if chance(0.7) else grey(180, 255)
    black = (
        Paint(grey(5, 65), grey(125, 255))
        if dark
        else Paint(light_ground, grey(0, 85 if sum(light_ground) > 420 else 45))
    )
    accent = shade(colours.red(), between(0.45, 0.9)) if chance(0.4 if dark else 0.22) else colours.red()
    faded = blend(accent, black.ground, between(0.1, 0.5)) if chance(0.18) else accent
    red = weighted(
        (2 if dark else 7, Paint(black.ground, faded)),
        (4 if dark else 2, Paint(accent, grey(190, 255))),
        (0 if dark else 0.6, Paint(blend(accent, black.ground, between(0, 0.4)), black.figure)),
        (1.2 if dark else 0, Paint(grey(190, 250), accent)),
        (0.2 if dark else 0.8, black),
    )
    separate = chance(0.45)
    gap = pitch * (between(0.1, 0.45) if separate else between(0.02, 0.3))
    return WheelStyle(
        pitch=pitch,
        window_height=int(digit_height * between(1.15, 2.05)),
        digit_height=digit_height,
        digit_width=digit_width,
        step=digit_height * between(1.1, 1.65),
        gap=max(0.0, min(gap, pitch - digit_width - 3)),
        separate_windows=separate,
        dark=dark,
        black=black,
        red=red,
        red_accent=accent,
        needs_red_frame=red is black,
        glyphs=_any_glyphs(thin=dark),
    )


def _drum_light(height: int) -> Pixels:
    """A drum darkens towards its top and bottom, and the window's lip may cast a shadow on it."""
    rows = np.linspace(-1, 1, height, dtype=np.float32)
    light = 1 - between(0, 0.4) * (rows - between(-0.4, 0.4)) ** 2
    if chance(0.55):
        light *= 1 - between(0.15, 0.7) * unit((pick((-1, -1, 1)) * rows - between(0, 0.85)) * between(3, 12))
    column: Pixels = light.clip(0.1, 1)[:, None, None]
    return column


def _print_digits(drum: Pixels, wheel: Wheel, style: WheelStyle, offset: tuple[float, float], colour: Colour) -> None:
    height, width = drum.shape[:2]
    for place in (-1, 0, 1, 2):
        drop = offset[1] + (place - wheel.roll) * style.step
        if abs(drop) < (height + style.digit_height) / 2:
            glyph = style.glyphs[(wheel.digit + place) % 10]
            foreshortening = 1 - 0.22 * min(1, 1.4 * abs(drop) / height) ** 2
            stencil = resized(
                glyph,
                glyph.shape[1] * style.digit_width / ZERO_WIDTH,
                glyph.shape[0] * style.digit_height / DIGIT_HEIGHT * foreshortening,
            )
            corner = ((width - stencil.shape[1]) / 2 + offset[0], (height - stencil.shape[0]) / 2 + drop)
            wash(drum, stencil, colour, corner)


def _drums(wheels: list[Wheel], style: WheelStyle) -> list[Pixels]:
    height, width, digit = style.window_height, int(style.pitch - style.gap), style.digit_height
    sag, wobble = normal(0, 0.07 if chance(0.7) else 0.17) * digit, pick((0.01, 0.03, 0.06, 0.11)) * digit
    sag_limit = min(0.38 * digit, (height - digit) / 2 + 0.2 * digit)
    parallax, fan = normal(0, 0.07) * style.pitch, normal(0, 0.05) * style.pitch
    side_limit = (width - style.digit_width) / 2 + max(2.5, 0.2 * style.digit_width)
    edge = width * chance(0.5)
    edge_shadow, shadow_width = between(0.2, 0.9) if chance(0.6) else 1, style.pitch * between(0.06, 0.32)
    tooth_step = digit * between(0.25, 0.7) if chance(0.4) else 0
    tooth_colour = grey(40, 120) if style.dark else shade(style.black.ground, between(0.15, 0.7))
    light = _drum_light(height)

    drums = []
    for index, wheel in enumerate(wheels):
        paint = style.red if wheel.red else style.black
        last_red = wheel.red and index == len(wheels) - 1
        ground = blend(paint.ground, style.red_accent, 0.35) if last_red and chance(0.1) else paint.ground
        ground = shade(ground, between(0.92, 1.05))
        drum = filled(height, width, ground)
        rectangle(drum, Box.around((edge, height / 2), shadow_width, height), shade(ground, edge_shadow))
        if tooth_step:
            for y in np.arange(between(-tooth_step, 0), height, tooth_step):
                rectangle(drum, Box.around((edge, float(y)), style.pitch * 0.2, tooth_step * 0.4), tooth_colour)
        if last_red and chance(0.5):
            for y in np.arange(between(0, 5), height, style.step / 5):
                line(drum, (width - style.pitch * 0.17, float(y)), (width, float(y)), paint.figure, 2)
        sideways = parallax + fan * (2 * index / (len(wheels) - 1) - 1) + normal(0, 0.4)
        drop = max(-sag_limit, min(sag_limit, normal(sag, wobble))) * (0.3 if wheel.roll else 1)
        _print_digits(drum, wheel, style, (max(-side_limit, min(side_limit, sideways)), drop), paint.figure)
        drums.append((drum * light).astype(np.uint8))
    return drums


def _age(window: Pixels) -> None:
    """A streak of reflection and a film of dirt, both behind the dial's own glass."""
    height = window.shape[0]
    if chance(0.25):
        band = np.exp(-(((np.arange(height) - between(0, height)) / (height * between(0.04, 0.3))) ** 2))
        wash(window, band[:, None] * unit(noise(window.shape, 0, 3) * 0.4 + 0.5) * between(0.2, 0.65), grey(170, 255))
    if chance(0.2):
        film = unit(noise(window.shape, 4, 7) * 0.3 + 0.2) * between(0.25, 0.65)
        wash(window, film, pick((colours.dirt(), grey(20, 200))))


def _glints(window: Pixels, slot: Box, row: float) -> None:
    """A flash catches every drum at the same height: sharply on its rims, softly across its face."""
    for side in (-1, 1):
        if chance(0.45):
            x, reach = slot.centre[0] + side * slot.width / 2 + normal(0, 1), between(0.05, 0.3) * slot.height
            line(window, (x, row - reach), (x, row + reach), grey(110, 255), whole(1, 3))
    if chance(0.3):
        sheen = np.outer(np.hanning(int(slot.height * between(0.2, 0.6))), np.hanning(int(slot.width)))
        wash(window, sheen * between(0.2, 0.7), grey(170, 255), (normal(slot.x, 5), row - len(sheen) / 2))


def paint_wheels(wheels: list[Wheel], style: WheelStyle, surround: Colour, red_frame: bool) -> Pixels:
    height, pitch, ground = style.window_height, style.pitch, style.black.ground
    gap_colour = pick(
        (shade(ground, between(0.2, 0.85)), shade(ground, between(0.8, 1.25)), grey(0, 70), grey(80, 220))
    )
    if style.separate_windows:
        gap_colour = surround
    window = filled(height, pitch * len(wheels), grey(0, 60) if style.dark and chance(0.4) else gap_colour)
    outlined = style.separate_windows and chance(0.35)
    glint_row = between(0.1, 0.9) * height if chance(0.6 if style.dark else 0.22) else None
    for index, (wheel, drum) in enumerate(zip(wheels, _drums(wheels, style), strict=True)):
        slot = Box(int(index * pitch + style.gap / 2), 0, drum.shape[1], height - 1)
        if wheel.red and red_frame and style.separate_windows:
            rectangle(window, Box(index * pitch, 0, pitch, height), style.red_accent)
        window[:, int(slot.x) : int(slot.right)] = drum
        if outlined:
            rectangle(window, slot, shade(surround, 0.35), 1)
        if glint_row is not None:
            _glints(window, slot, glint_row)
    if not style.separate_windows and chance(0.5):
        rectangle(window, Box(0, 0, window.shape[1] - 1, height - 1), grey(0, 120), whole(1, 3))
    black_count = sum(not wheel.red for wheel in wheels)
    if chance(0.1):
        red_glass = window[:, black_count * pitch :]
        red_glass[..., 1:] = red_glass[..., 1:] * between(0.5, 0.9)
    _age(window)
    return window
