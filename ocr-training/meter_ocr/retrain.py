"""Trains both networks from nothing and replaces the server's weights."""

from pathlib import Path

from .learning.export import export
from .learning.training import Stage, train

PROJECT = Path(__file__).parents[2]
CHECKPOINTS = PROJECT / "ocr-training" / "checkpoints"
WEIGHTS = PROJECT / "server" / "assets" / "ocr"

STAGES = (
    Stage("finder", steps=8000, rate=0.008, processes=1, seed=1),
    Stage("reader", steps=8500, rate=0.007, processes=3, seed=1),
)


def main() -> None:
    CHECKPOINTS.mkdir(exist_ok=True)
    for stage in STAGES:
        checkpoint = CHECKPOINTS / f"{stage.network}.pt"
        train(stage, None, checkpoint)
        export(stage.network, checkpoint, WEIGHTS)


if __name__ == "__main__":
    main()
