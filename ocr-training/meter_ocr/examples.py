"""Redraws the demo's sample meters and the server's test pictures: `python -m meter_ocr.examples`.

Each is seeded by its own name, so none of them is among the pictures that training sees.
"""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from .drawing import camera, colours, decoys, dice, wear
from .drawing.canvas import Pixels, project
from .drawing.meter import draw_meter
from .drawing.odometer import Wheel, resting
from .drawing.scenes import lay, viewpoint
from .drawing.subject import MIDDLE, Subject
from .drawing.surroundings import ground, plumbing
from .drawing.wheels import WheelStyle

SERVER = Path(__file__).parents[2] / "server"
SAMPLE_FOLDER = SERVER / "assets" / "sample-meters"
TEST_FOLDER = SERVER / "src" / "ocr" / "test-pictures"
SAMPLES = {"00042": "", "00135": "", "00150": "", "00161": "38", "00176": "", "00208": "514", "0523": "27", "01250": ""}


def _plain(style: WheelStyle) -> bool:
    legible = style.digit_width > max(16, 0.45 * style.pitch) and style.digit_height > 28
    roomy = style.window_height > 1.4 * style.digit_height and style.pitch - style.gap > 1.3 * style.digit_width
    return legible and roomy and sum(style.black.ground) > 570


def _dim_red(style: WheelStyle) -> bool:
    red, green, _ = style.red.figure
    return _plain(style) and style.red.ground == style.black.ground and green + 55 < red < 140


def _rolling(black: str, roll: float, moving: int) -> list[Wheel]:
    wheels = resting(black)
    return wheels[:-moving] + [Wheel(wheel.digit, roll, wheel.reads_as, red=False) for wheel in wheels[-moving:]]


@dataclass(frozen=True)
class Example:
    wheels: list[Wheel]
    style: Callable[[WheelStyle], bool] = _plain
    on_glass: str = ""
    effect: Callable[[Pixels], None] | None = None
    close_up: bool = False


TEST_METERS = {
    "mud": Example(resting("00317"), effect=lambda photo: camera.crust(photo, colours.mud())),
    "algae": Example(resting("0842", "16"), effect=lambda photo: camera.crust(photo, colours.algae())),
    "fog": Example(resting("01596"), effect=camera.fog),
    "drops": Example(resting("00728", "403"), on_glass="drops"),
    "shadow": Example(resting("02461"), effect=camera.hard_shadow),
    "torch": Example(resting("00953", "7"), effect=camera.torchlight),
    "shaken": Example(resting("00684"), effect=lambda photo: camera.shake(photo, 4)),
    "close-up": Example(resting("03275"), close_up=True),
    "four-wheels": Example(resting("1907")),
    "six-wheels": Example(resting("104386", "52")),
    "four-red-wheels": Example(resting("0265", "8314")),
    "dark-wheels": Example(resting("00571", "246"), style=lambda style: style.dark),
    "dim-red": Example(resting("0438", "62"), style=_dim_red),
    "leading-zeros": Example(resting("00007", "351")),
    "needle": Example(resting("00829", "140"), on_glass="needle"),
    "rolling-early": Example(_rolling("00264", 0.25, 1)),
    "rolling-late": Example(_rolling("00264", 0.75, 1)),
    "carry-half-way": Example(_rolling("00039", 0.5, 2)),
    "carry-late": Example(_rolling("00199", 0.75, 3)),
    "covered-last-wheel": Example(resting("01432"), on_glass="cover"),
    "covered-before-red": Example(resting("00765", "218"), on_glass="cover"),
}
TEST_DECOYS = (decoys.receipt, decoys.advert, decoys.number_plate, decoys.digital_clock, decoys.wall_clock)


def _meter(example: Example) -> Subject:
    while True:
        subject = draw_meter(example.wheels, worn=False)
        counter = subject.counter
        is_round = subject.outline[int(MIDDLE[1] - 0.95 * subject.radius), int(MIDDLE[0])]
        if counter and is_round and example.style(counter.style):
            break
    if example.on_glass == "drops":
        wear.drops(subject.picture, counter.window.centre)
    elif example.on_glass == "needle":
        wear.sweep_needle(subject.picture, counter)
    elif example.on_glass == "cover":
        wear.cover(subject.picture, counter, colours.mud(), counter.black_count - 1)
    return subject


def _snapshot(subject: Subject, side: int, close_up: bool = False) -> Pixels:
    focus, scale = MIDDLE, side / 700
    if close_up and subject.counter:
        focus, scale = subject.counter.window.centre, 0.64 * side / subject.counter.window.width
    view = viewpoint(focus, (side / 2, side / 2), scale, dice.normal(0, 0.12), slant=0.06)
    background = ground(side)
    x, y = project(view, [MIDDLE])[0]
    plumbing(background, (x, y), subject.radius * scale)
    return lay(cv2.GaussianBlur(background, (0, 0), side / 160), subject, view, scale).astype(np.float32)


def _save(photo: Pixels, path: Path) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    Image.fromarray(cv2.GaussianBlur(photo, (0, 0), 0.5).clip(0, 255).astype(np.uint8)).save(path, quality=78)


def main() -> None:
    for black, red in SAMPLES.items():
        dice.seed(black)
        _save(_snapshot(_meter(Example(resting(black, red))), 640), SAMPLE_FOLDER / f"{black}.jpg")
    for name, example in TEST_METERS.items():
        dice.seed(name)
        photo = _snapshot(_meter(example), 400, example.close_up)
        if example.effect:
            example.effect(photo)
        _save(photo, TEST_FOLDER / f"{name}.jpg")
    for decoy in TEST_DECOYS:
        dice.seed(decoy.__name__)
        _save(_snapshot(decoy(), 400), TEST_FOLDER / f"{decoy.__name__.replace('_', '-')}.jpg")
    dice.seed("room")
    _save(ground(400), TEST_FOLDER / "room.jpg")


if __name__ == "__main__":
    main()
