"""One stage of training, shared between single-threaded processes that average their weights."""

import tempfile
import time
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import cv2
import torch
from torch import distributed, nn
from torch.multiprocessing.spawn import spawn

from ..drawing import dice
from .lessons import LESSONS
from .muon import Optimiser

POOL_SIZE = 400
WARM_UP_STEPS = 40
# Meeting at every step would leave the processes waiting on each other a third of the time.
AVERAGE_EVERY = 10
REPORT_EVERY = 250


@dataclass(frozen=True)
class Stage:
    network: str
    steps: int
    rate: float
    processes: int
    seed: int

    def rate_at(self, step: int) -> float:
        """A short ramp up, a plateau, then a straight fall over the last 70% of the steps."""
        return self.rate * min(1, step / WARM_UP_STEPS) * max(0.01, min(1, (1 - step / self.steps) / 0.7))


def _average_weights(network: nn.Module, processes: int) -> None:
    tensors = [tensor for tensor in network.state_dict().values() if tensor.is_floating_point()]
    joined = torch.cat([tensor.reshape(-1) for tensor in tensors])
    distributed.all_reduce(joined)
    for tensor, total in zip(tensors, joined.split_with_sizes([each.numel() for each in tensors]), strict=True):
        tensor.copy_(total.view(tensor.shape) / processes)


def _work(rank: int, stage: Stage, start_from: Path | None, checkpoint: Path, meeting_place: Path) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    torch.manual_seed(stage.seed)
    dice.seed(f"{stage.seed}/{rank}")
    distributed.init_process_group("gloo", meeting_place.as_uri(), rank=rank, world_size=stage.processes)

    lesson = LESSONS[stage.network]
    network = lesson.network()
    if start_from:
        network.load_state_dict(torch.load(start_from))
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    optimiser = Optimiser(network)
    pool = [lesson.draw_subject() for _ in range(POOL_SIZE)]
    totals: defaultdict[str, float] = defaultdict(float)

    for step in range(1, stage.steps + 1):
        pool = pool[lesson.fresh_subjects :] + [lesson.draw_subject() for _ in range(lesson.fresh_subjects)]
        losses = lesson.mark(network, dice.picks(pool, k=lesson.batch_size))
        network.zero_grad()
        torch.autograd.backward(list(losses.values()))
        nn.utils.clip_grad_norm_(network.parameters(), 3)
        optimiser.step(stage.rate_at(step))
        if step % AVERAGE_EVERY == 0 or step == stage.steps:
            _average_weights(network, stage.processes)
        for name, loss in losses.items():
            totals[name] += loss.item() / REPORT_EVERY
        if rank == 0 and (step % REPORT_EVERY == 0 or step == stage.steps):
            figures = "  ".join(f"{name} {total:.3f}" for name, total in totals.items())
            print(f"{time.strftime('%X')} {stage.network} {step}/{stage.steps}  {figures}", flush=True)
            totals.clear()
            torch.save(network.state_dict(), checkpoint)
    distributed.destroy_process_group()


def train(stage: Stage, start_from: Path | None, checkpoint: Path) -> None:
    with tempfile.TemporaryDirectory() as folder:
        arguments = (stage, start_from, checkpoint, Path(folder) / "processes")
        spawn(_work, arguments, stage.processes)  # type: ignore[no-untyped-call]
