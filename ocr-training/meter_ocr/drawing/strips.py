"""The reader's examples: a crop around a counter, or around something that is not one, with its labels.

The sizes and class numbers here are a contract with server/src/ocr.
"""

import math
from dataclasses import dataclass, field

import cv2
import numpy as np

from .camera import from_afar, photograph
from .canvas import Box, Pixels, project, resized, unit
from .counter import Counter
from .decoys import any_decoy
from .dice import between, chance, normal, pick
from .meter import draw_meter
from .odometer import Wheel, any_wheels
from .subject import Subject

STRIP_WIDTH, STRIP_HEIGHT = 208, 40
# The strip shows this many times the window's width and height, so that a covered end wheel is in view.
WIDTH_MARGIN, HEIGHT_MARGIN = 1.36, 1.6
COLUMN_WIDTH = 4
COLUMNS = STRIP_WIDTH // COLUMN_WIDTH
COLUMN_CENTRES = (np.arange(COLUMNS) + 0.5) * COLUMN_WIDTH
BLANK, FIRST_BLACK, FIRST_RED, CLASSES = 0, 1, 11, 21
AT_REST, LEAVING, ARRIVING, PHASES = 0, 1, 2, 3
UNLABELLED = -100


@dataclass
class Strip:
    photo: Pixels
    whole: float = 0
    """1 for a whole, upright counter, 0 for anything else, UNLABELLED where people would differ."""
    text: list[int] | None = field(default_factory=list)
    """The class of each wheel, or None when the wheels cannot all be seen."""
    geometry: Pixels = field(default_factory=lambda: np.zeros((3, COLUMNS), np.float32))
    """Per column: whether it is in the window, and the window's offset and log height there."""
    columns: Pixels = field(default_factory=lambda: np.full(COLUMNS, UNLABELLED))
    phases: Pixels = field(default_factory=lambda: np.full((10, COLUMNS), UNLABELLED))
    """Per digit and column: supposing the wheel is read as that digit, is it at rest, leaving or arriving?"""


def any_strip_subject() -> Subject:
    return any_decoy() if chance(0.03) else draw_meter(any_wheels(), cover_chance=0.15, sparse=True)


def _framing(box: Box, upside_down: bool) -> Pixels:
    """The homography of a crop aimed at the box as roughly as the finder aims."""
    error = 1 if chance(0.78) else 2.6
    half_width = box.width * WIDTH_MARGIN * math.exp(normal(0, 0.05 * error)) / 2
    half_height = box.height * HEIGHT_MARGIN * math.exp(normal(0, 0.1 * error**0.7)) / 2
    x, y = normal(box.centre[0], 0.022 * error * box.width), normal(box.centre[1], 0.07 * error * box.height)
    tilt, shear, taper = normal(0, 0.08 * error) * box.height, normal(0, 0.14) * half_height, normal(0, 0.05)
    corners = [
        (x + across * half_width - down * shear, y + down * half_height * (1 - across * taper) + across * tilt)
        for across, down in ((-1, -1), (1, -1), (1, 1), (-1, 1))
    ]
    source = np.roll(np.array(corners, np.float32), 2 * upside_down, axis=0)
    return cv2.getPerspectiveTransform(source, np.array(Box(0, 0, STRIP_WIDTH, STRIP_HEIGHT).corners, np.float32))


def _shoot(subject: Subject, framing: Pixels) -> Strip:
    size = (2 * STRIP_WIDTH, 2 * STRIP_HEIGHT)
    doubled = cv2.warpPerspective(
        subject.picture, np.diag([2, 2, 1.0]) @ framing, size, borderMode=cv2.BORDER_REPLICATE
    )
    crop = resized(doubled, STRIP_WIDTH, STRIP_HEIGHT)
    if chance(0.1):
        return Strip(photograph(from_afar(crop), softness=0.45))
    return Strip(photograph(crop, softness=pick((0.45, 0.55, 0.75))))


def _label_geometry(strip: Strip, window: Box, framing: Pixels) -> None:
    x, y = window.centre
    start, end, top, bottom = project(framing, [(window.x, y), (window.right, y), (x, window.y), (x, window.bottom)])
    left, right = sorted((start[0], end[0]))
    midline = start[1] + (COLUMN_CENTRES - start[0]) * (end[1] - start[1]) / (end[0] - start[0])
    strip.geometry[0] = unit(np.minimum(COLUMN_CENTRES - left, right - COLUMN_CENTRES) / COLUMN_WIDTH + 0.5)
    strip.geometry[1] = (midline - STRIP_HEIGHT / 2) / (STRIP_HEIGHT / 4)
    strip.geometry[2] = 3 * math.log(abs(bottom[1] - top[1]) * HEIGHT_MARGIN / STRIP_HEIGHT)


def _label_phase(strip: Strip, wheel: Wheel, column: int) -> None:
    nearby = slice(max(0, column - 1), column + 2)
    if wheel.roll < 0.75:
        strip.phases[wheel.digit, nearby] = LEAVING if wheel.roll > 0.25 else AT_REST
    if wheel.roll > 0.25:
        strip.phases[(wheel.digit + 1) % 10, nearby] = ARRIVING if wheel.roll < 0.75 else AT_REST


def _label_wheels(strip: Strip, counter: Counter, hidden: list[float], framing: Pixels) -> None:
    centres = project(framing, [counter.wheel_centre(index) for index in range(len(counter.wheels))])
    pitch = float(centres[1, 0] - centres[0, 0])
    clearance = min(centres[0, 0], STRIP_WIDTH - centres[-1, 0])
    # A covered first red wheel might just as well be a black one.
    worst = max(hidden[: counter.black_count + 1], default=0)
    strip.text = None
    if worst > 0.6 or clearance < 0:
        return
    if worst > 0.35 or clearance < 0.3 * pitch or np.abs(centres[:, 1] / STRIP_HEIGHT - 0.5).max() > 0.33:
        strip.whole = UNLABELLED
        return
    strip.whole = 1
    strip.text = [wheel.reads_as + (FIRST_RED if wheel.red else FIRST_BLACK) for wheel in counter.wheels]
    strip.columns[np.abs(COLUMN_CENTRES[:, None] - centres[:, 0]).min(axis=1) > max(4, pitch / 3)] = BLANK
    for wheel, label, x in zip(counter.wheels, strip.text, centres[:, 0], strict=True):
        column = int(x / COLUMN_WIDTH)
        strip.columns[column] = label
        _label_phase(strip, wheel, column)


def _aim(counter: Counter, hidden: list[float]) -> Box:
    """The finder tends to leave a covered end wheel out, so half of such crops do too."""
    window = counter.window
    if hidden and chance(0.5):
        skip_first, skip_last = (counter.pitch * (hidden[end] > 0.6) for end in (0, -1))
        return Box(window.x + skip_first, window.y, window.width - skip_first - skip_last, window.height)
    if chance(0.06):
        # It may also stop short, at a glint or where the colour changes.
        missed = window.width * between(0.1, 0.4)
        return Box(window.x + missed * chance(0.4), window.y, window.width - missed, window.height)
    return window


def draw_strip(subject: Subject) -> Strip:
    counter = subject.counter
    if counter is None or chance(0.075):
        anywhere = Box.around((between(150, 490), between(150, 490)), between(120, 300), between(30, 70))
        box = pick(subject.print_boxes) if subject.print_boxes and chance(0.85) else anywhere
        if counter is None or abs(box.centre[1] - counter.window.centre[1]) > 0.75 * counter.window.height:
            box = Box.around(box.centre, max(60, box.width), box.height)
            return _shoot(subject, _framing(box, upside_down=chance(0.25)))
    upside_down = chance(0.06)
    framing = _framing(_aim(counter, subject.hidden), upside_down)
    strip = _shoot(subject, framing)
    _label_geometry(strip, counter.window, framing)
    if not upside_down:
        _label_wheels(strip, counter, subject.hidden, framing)
    elif not any(wheel.digit or wheel.red for wheel in counter.wheels):
        strip.text, strip.whole = None, UNLABELLED  # A new meter's zeros read the same either way up.
    return strip
