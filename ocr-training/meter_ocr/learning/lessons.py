"""For each network: how a batch is drawn, and how its answers are marked."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from ..drawing.canvas import Pixels
from ..drawing.scenes import any_scene_subject, draw_scene
from ..drawing.strips import COLUMNS, UNLABELLED, any_strip_subject, draw_strip
from ..drawing.subject import Subject
from .networks import Finder, Reader

Losses = dict[str, Tensor]


@dataclass(frozen=True)
class Lesson:
    network: Callable[[], nn.Module]
    draw_subject: Callable[[], Subject]
    mark: Callable[[nn.Module, list[Subject]], Losses]
    batch_size: int
    fresh_subjects: int
    """Drawing a subject costs more than photographing it, so each step replaces only this many."""


def _stack(arrays: list[Pixels]) -> Tensor:
    return torch.from_numpy(np.stack(arrays))


def _pixels(photos: list[Pixels]) -> Tensor:
    return _stack(photos).permute(0, 3, 1, 2).float()


def _mark_finder(finder: nn.Module, subjects: list[Subject]) -> Losses:
    scenes = [draw_scene(subject) for subject in subjects]
    logits, masks = finder(_pixels([scene.photo for scene in scenes])), _stack([scene.mask for scene in scenes])
    marked = logits.sigmoid()
    overlap = (2 * (marked * masks).sum((1, 2)) + 3) / ((marked**2 + masks**2).sum((1, 2)) + 3)
    return {"cells": 5 * functional.binary_cross_entropy_with_logits(logits, masks), "overlap": 1 - overlap.mean()}


def _text_loss(log_probabilities: Tensor, texts: list[list[int] | None]) -> Tensor:
    known = {index: text for index, text in enumerate(texts) if text}
    return functional.ctc_loss(
        log_probabilities[list(known)].permute(2, 0, 1),
        torch.tensor([label for text in known.values() for label in text]),
        torch.full((len(known),), COLUMNS),
        torch.tensor([len(text) for text in known.values()]),
        zero_infinity=True,
    )


def _geometry_loss(answer: Tensor, truth: Tensor) -> Tensor:
    inside = truth[:, 0]
    misfit = functional.smooth_l1_loss(answer[:, 1:], truth[:, 1:], reduction="none", beta=0.1).sum(1)
    extent = functional.binary_cross_entropy_with_logits(answer[:, 0], inside)
    return extent + 0.5 * (misfit * inside).sum() / inside.sum()


def _mark_reader(reader: nn.Module, subjects: list[Subject]) -> Losses:
    strips = [draw_strip(subject) for subject in subjects]
    classes, phases, geometry, whole = reader(_pixels([strip.photo for strip in strips]))
    log_probabilities = classes.log_softmax(1)
    verdicts = torch.tensor([float(strip.whole) for strip in strips])
    judged = verdicts != UNLABELLED
    return {
        "text": _text_loss(log_probabilities, [strip.text for strip in strips]),
        "columns": 0.5 * functional.nll_loss(log_probabilities, _stack([strip.columns for strip in strips])),
        "phases": 0.3 * functional.cross_entropy(phases, _stack([strip.phases for strip in strips])),
        "geometry": _geometry_loss(geometry, _stack([strip.geometry for strip in strips])),
        "whole": 0.8 * functional.binary_cross_entropy_with_logits(whole[judged], verdicts[judged]),
    }


LESSONS = {
    "finder": Lesson(Finder, any_scene_subject, _mark_finder, batch_size=10, fresh_subjects=2),
    "reader": Lesson(Reader, any_strip_subject, _mark_reader, batch_size=32, fresh_subjects=4),
}
