"""The finder's examples: a subject among its surroundings, and a mask of its counter."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from .camera import photograph
from .canvas import Pixels, Point, project, resized
from .decoys import any_decoy
from .dice import angle, between, chance, normal, pick, spread
from .meter import draw_meter
from .odometer import any_wheels
from .subject import MIDDLE, SIDE, Subject
from .surroundings import date_stamp, ground, plumbing

SCENE_SIDE = 192
MASK_STRIDE = 4
SUBPIXEL_BITS = 4


@dataclass(frozen=True)
class Scene:
    photo: Pixels
    mask: Pixels


def any_scene_subject() -> Subject:
    if chance(0.08):
        return any_decoy()
    return draw_meter(None if chance(0.03) else any_wheels(), cover_chance=0.1)


def _turn(radians: float) -> Pixels:
    cosine, sine = math.cos(radians), math.sin(radians)
    return np.array([[cosine, -sine, 0], [sine, cosine, 0], [0, 0, 1]])


def _shift(x: float, y: float) -> Pixels:
    return np.array([[1, 0, x], [0, 1, y], [0, 0, 1.0]])


def viewpoint(focus: Point, target: Point, scale: float, roll: float, slant: float) -> Pixels:
    """The homography of a camera that sees the subject's `focus` at `target` in the photo."""
    axis = angle()
    keystone = np.array([[1, 0, 0], [0, 1, 0], [normal(0, 2e-4), normal(0, 2e-4), 1]])
    squeeze = _turn(axis) @ np.diag([scale, scale * (1 - slant), 1]) @ _turn(-axis)
    matrix: Pixels = _shift(*target) @ _turn(roll) @ squeeze @ keystone @ _shift(-focus[0], -focus[1])
    return matrix


def lay(background: Pixels, subject: Subject, view: Pixels, scale: float) -> Pixels:
    """Puts the subject on the background, shrinking it first so that fine print does not alias."""
    picture, outline, shrink = subject.picture, subject.outline, 1
    while scale * shrink < 0.55:
        shrink *= 2
        picture, outline = (resized(each, SIDE / shrink, SIDE / shrink) for each in (picture, outline))
    matrix = view @ _shift((shrink - 1) / 2, (shrink - 1) / 2) @ np.diag([shrink, shrink, 1.0])
    size = (background.shape[1], background.shape[0])
    opacity = cv2.warpPerspective(outline, matrix, size).astype(np.float32) / 255
    return cv2.blendLinear(cv2.warpPerspective(picture, matrix, size), background, opacity, 1 - opacity)


def draw_scene(subject: Subject) -> Scene:
    counter = subject.counter
    scale = spread(5.5, 22) / (counter.pitch if counter else 40)
    roll = angle() if chance(0.6) else normal(0, 0.2) + pick((0, 0, 0, 1, 2, 3)) * math.pi / 2
    stray = 0.28 if chance(0.88) else 0.85
    target = (SCENE_SIDE * (0.5 + between(-stray, stray)), SCENE_SIDE * (0.5 + between(-stray, stray)))
    view = viewpoint(counter.window.centre if counter else MIDDLE, target, scale, roll, min(0.45, abs(normal(0, 0.17))))

    background = ground(SCENE_SIDE)
    x, y = project(view, [MIDDLE])[0]
    plumbing(background, (x, y), subject.radius * scale)
    if chance(0.4):
        date_stamp(background)
    photo = photograph(lay(background, subject, view, scale), softness=0.7)
    if chance(0.08):
        date_stamp(photo)

    mask = np.zeros((SCENE_SIDE, SCENE_SIDE), np.uint8)
    if counter:
        corners = (project(view, counter.window.corners) * 2**SUBPIXEL_BITS).astype(np.int32)
        cv2.fillConvexPoly(mask, corners, (255,), cv2.LINE_8, SUBPIXEL_BITS)
    cells = SCENE_SIDE // MASK_STRIDE
    return Scene(photo, resized(mask, cells, cells).astype(np.float32) / 255)
