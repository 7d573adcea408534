"""Drawing primitives that take fractional coordinates and clip to the picture."""

import math
from dataclasses import dataclass
from functools import cache
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

from .colours import Colour
from .dice import sign, whole

Pixels = NDArray[Any]
Point = tuple[float, float]

NOISE_SIDE = 800
NOISE_SLOPES = (1.5, 1.2, 1.0, 0.8, 0.6, 0.4, 0.2, 0.0)


@dataclass(frozen=True)
class Box:
    x: float
    y: float
    width: float
    height: float

    @staticmethod
    def around(centre: Point, width: float, height: float) -> "Box":
        return Box(centre[0] - width / 2, centre[1] - height / 2, width, height)

    @property
    def right(self) -> float:
        return self.x + self.width

    @property
    def bottom(self) -> float:
        return self.y + self.height

    @property
    def centre(self) -> Point:
        return (self.x + self.width / 2, self.y + self.height / 2)

    @property
    def corners(self) -> list[Point]:
        return [(self.x, self.y), (self.right, self.y), (self.right, self.bottom), (self.x, self.bottom)]

    def grown(self, margin: float) -> "Box":
        return Box(self.x - margin, self.y - margin, self.width + 2 * margin, self.height + 2 * margin)

    def overlaps(self, other: "Box") -> bool:
        return self.x < other.right and other.x < self.right and self.y < other.bottom and other.y < self.bottom


def _pixel(point: Point) -> tuple[int, int]:
    return (int(point[0]), int(point[1]))


def towards(origin: Point, direction: float, distance: float) -> Point:
    return (origin[0] + distance * math.cos(direction), origin[1] + distance * math.sin(direction))


def filled(height: int, width: int, colour: Colour, dtype: type = np.uint8) -> Pixels:
    picture: Pixels = np.empty((height, width, 3), dtype)
    cv2.rectangle(picture, (0, 0), (width, height), colour, cv2.FILLED)
    return picture


def rectangle(picture: Pixels, box: Box, colour: Colour, outline: int = cv2.FILLED) -> None:
    cv2.rectangle(picture, _pixel((box.x, box.y)), _pixel((box.right, box.bottom)), colour, outline)


def circle(picture: Pixels, centre: Point, radius: float, colour: Colour, outline: int = cv2.FILLED) -> None:
    edge = cv2.LINE_8 if radius > 60 and outline == cv2.FILLED else cv2.LINE_AA
    cv2.circle(picture, _pixel(centre), max(1, int(radius)), colour, outline, edge)


def rounded(picture: Pixels, box: Box, colour: Colour, radius: float) -> None:
    radius = int(min(radius, box.height / 2, box.width / 2))
    rectangle(picture, Box(box.x + radius, box.y, box.width - 2 * radius, box.height), colour)
    if radius > 0:
        rectangle(picture, Box(box.x, box.y + radius, box.width, box.height - 2 * radius), colour)
        for corner in box.grown(-radius).corners:
            circle(picture, corner, radius, colour)


def line(picture: Pixels, start: Point, end: Point, colour: Colour, width: float = 1) -> None:
    cv2.line(picture, _pixel(start), _pixel(end), colour, max(1, int(width)), cv2.LINE_AA)


def polygon(picture: Pixels, points: list[Point], colour: Colour) -> None:
    cv2.fillPoly(picture, [np.array(points, np.int32)], colour, cv2.LINE_AA)


def wash(picture: Pixels, opacity: Pixels, colour: Colour, at: Point = (0, 0)) -> None:
    """Lays a colour over the picture through a 0..1 stencil whose top left corner is `at`."""
    x, y = _pixel(at)
    left, top = max(x, 0), max(y, 0)
    right, bottom = min(x + opacity.shape[1], picture.shape[1]), min(y + opacity.shape[0], picture.shape[0])
    if right <= left or bottom <= top:
        return
    stencil = np.ascontiguousarray(opacity[top - y : bottom - y, left - x : right - x], np.float32)
    paint = filled(bottom - top, right - left, colour, picture.dtype.type)
    picture[top:bottom, left:right] = cv2.blendLinear(paint, picture[top:bottom, left:right], stencil, 1 - stencil)


def resized(picture: Pixels, width: float, height: float) -> Pixels:
    method = cv2.INTER_AREA if height < 0.6 * picture.shape[0] else cv2.INTER_LINEAR
    return cv2.resize(picture, (max(2, round(width)), max(2, round(height))), interpolation=method)


def project(matrix: Pixels, points: list[Point]) -> Pixels:
    projected: Pixels = cv2.perspectiveTransform(np.array([points], np.float32), matrix)[0]
    return projected


@cache
def _noise_field(roughness: int) -> Pixels:
    generator = np.random.default_rng(roughness)
    field = np.zeros((NOISE_SIDE, NOISE_SIDE), np.float32)
    for cells in (6, 12, 24, 48, 96, 192, 384):
        octave = generator.standard_normal((cells, cells), np.float32)
        field += cv2.resize(octave, field.shape, interpolation=cv2.INTER_CUBIC) * cells ** -NOISE_SLOPES[roughness]
    normalised: Pixels = (field - field.mean()) / field.std()
    return normalised


def noise(shape: tuple[int, ...], smoothest: int, roughest: int) -> Pixels:
    """A patch of unit fractal noise, from 0 (clouds) to 7 (sand)."""
    top, left = whole(0, NOISE_SIDE - shape[0]), whole(0, NOISE_SIDE - shape[1])
    return _noise_field(whole(smoothest, roughest))[top : top + shape[0], left : left + shape[1]] * sign()


def unit(values: Pixels) -> Pixels:
    clipped: Pixels = values.clip(0, 1)
    return clipped
