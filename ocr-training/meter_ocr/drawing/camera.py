"""Light, glass and a cheap phone camera, applied to a finished drawing."""

import math

import cv2
import numpy as np

from . import colours
from .canvas import Pixels, noise, resized, unit, wash
from .colours import Colour, grey
from .dice import angle, between, chance, normal, pick, spread, weighted, whole

OVEREXPOSED = (275.0, 275.0, 275.0)


def recompressed(picture: Pixels, quality: int) -> Pixels:
    _, data = cv2.imencode(".jpg", cv2.cvtColor(picture, cv2.COLOR_RGB2BGR), [cv2.IMWRITE_JPEG_QUALITY, quality])
    return np.asarray(cv2.imdecode(data, cv2.IMREAD_COLOR_RGB))


def crust(picture: Pixels, colour: Colour) -> None:
    patches = unit((noise(picture.shape, 3, 7) - between(0.2, 1.8)) * between(0.5, 3))
    wash(picture, patches * between(0.3, 0.85), colour)


def fog(picture: Pixels) -> None:
    haze = noise(picture.shape, 0, 4) * between(0.03, 0.2) + between(0.1, 0.55)
    wash(picture, haze.clip(0, 0.8), grey(130, 250) if chance(0.65) else colours.dirt())


def _offsets(picture: Pixels) -> tuple[Pixels, Pixels]:
    """Each column's and each row's distance from a random point of the picture."""
    height, width = picture.shape[:2]
    columns, rows = np.arange(width, dtype=np.float32), np.arange(height, dtype=np.float32)
    return columns[None, :] - between(0, width), rows[:, None] - between(0, height)


def _spot(picture: Pixels, radius: float) -> Pixels:
    across, down = _offsets(picture)
    pool: Pixels = np.exp(-((across / (radius * spread(0.6, 3))) ** 2)) * np.exp(-((down / radius) ** 2))
    return pool


def _relight(picture: Pixels, gain: Pixels) -> None:
    picture *= cv2.merge([gain / gain.mean()] * 3)


def hard_shadow(picture: Pixels) -> None:
    (across, down), turn = _offsets(picture), angle()
    depth = across * math.cos(turn) + down * math.sin(turn)
    _relight(picture, 1 - between(0.2, 0.72) * unit(depth / spread(1.5, 30)))


def torchlight(picture: Pixels) -> None:
    _relight(picture, between(0.2, 0.6) + _spot(picture, picture.shape[1] * between(0.2, 0.5)))


def shake(picture: Pixels, length: int) -> None:
    path, start = np.zeros((length, length), np.float32), whole(0, length - 1)
    cv2.line(path, (0, start), (length - 1, length - 1 - start), (1.0,))
    picture[:] = cv2.filter2D(picture, -1, np.ascontiguousarray(path.T if chance(0.5) else path) / path.sum())


def _light(picture: Pixels) -> None:
    _relight(picture, np.exp(noise(picture.shape, 0, 3) * between(0, 0.35)))
    if chance(0.3):
        hard_shadow(picture)
    if chance(0.12):
        torchlight(picture)
    for _ in range(pick((0, 0, 0, 1, 1, 2))):
        radius = spread(2, 30)
        wash(picture, unit(_spot(picture, radius) * between(0.3, 1.5 if radius < 7 else 0.85)), OVEREXPOSED)


def _focus(picture: Pixels, softness: float) -> Pixels:
    fault = weighted((50, "soft"), (16, "shaken"), (34, "none"))
    if fault == "soft":
        picture = cv2.GaussianBlur(picture, (0, 0), spread(0.4, 1.75 * softness))
    elif fault == "shaken":
        shake(picture, whole(3, int(7.5 * softness)))
    if chance(0.25):
        picture = cv2.addWeighted(picture, 1.8, cv2.GaussianBlur(picture, (0, 0), 1.2), -0.8, 0)
    return picture


def _expose(picture: Pixels) -> Pixels:
    exposure = spread(0.5, 1.35) if chance(0.86) else spread(0.14, 0.5)
    warmth = between(0, 1)
    cast = weighted(
        (57, (1.0, 1.0, 1.0)),
        (28, (1.0, 1 - 0.22 * warmth, 1 - 0.55 * warmth)),
        (12, (between(0.55, 1), between(0.55, 1), between(0.55, 1))),
        (3, (1.0, between(0.25, 0.55), between(0.15, 0.5))),
    )
    gains = np.array([channel * exposure * math.exp(normal(0, 0.06)) for channel in cast])
    saturation = between(0.42, 1.2)
    picture = cv2.transform(picture, (np.eye(3) * saturation + (1 - saturation) / 3) * gains[:, None])
    grain: Pixels = cv2.merge([noise(picture.shape, 7, 7) for _ in range(3)])
    cv2.setRNGSeed(whole(0, 2**30))
    speckle: Pixels = cv2.randn(np.empty_like(picture), np.zeros(3), np.ones(3))
    picture = cv2.scaleAdd(speckle + grain * between(0, 0.6), spread(0.5, 7.5) * math.sqrt(exposure), picture)
    exposed: Pixels = picture.clip(0, 255).astype(np.uint8)
    return exposed


def photograph(drawing: Pixels, softness: float) -> Pixels:
    """`softness` scales the blur, which must shrink with the digits."""
    picture = drawing.astype(np.float32)
    if chance(0.2):
        crust(picture, colours.dirt())
    if chance(0.28):
        fog(picture)
    _light(picture)
    photo = _expose(_focus(picture, softness))
    if chance(0.5):
        photo = cv2.LUT(photo, (np.linspace(0, 1, 256) ** spread(0.65, 1.6) * 255).astype(np.uint8))
    return recompressed(photo, whole(30, 92)) if chance(0.5) else photo


def from_afar(drawing: Pixels) -> Pixels:
    """As if the counter had filled only a few pixels of the photo."""
    height, width = drawing.shape[:2]
    scale = between(0.38, 0.75)
    return resized(recompressed(resized(drawing, width * scale, height * scale * 1.15), whole(55, 95)), width, height)
