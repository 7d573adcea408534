"""Trains both networks from nothing and replaces the server's weights."""

from pathlib import Path

from .learning.export import export
from .learning.training import Stage, train

PROJECT = Path(__file__).parents[2]
CHECKPOINTS = PROJECT / "ocr-training" / "checkpoints"
WEIGHTS = PROJECT / "server" / "assets" / "ocr"

# Each stage starts from the previous one of its network.
STAGES = (
    Stage("finder", steps=8000, rate=0.008, processes=1, seed=1),
    Stage("reader", steps=5000, rate=0.008, processes=3, seed=1),
)


def main() -> None:
    CHECKPOINTS.mkdir(exist_ok=True)
    latest: dict[str, Path] = {}
    for stage in STAGES:
        checkpoint = CHECKPOINTS / f"{stage.network}-{stage.seed}.pt"
        train(stage, latest.get(stage.network), checkpoint)
        latest[stage.network] = checkpoint
    for network, checkpoint in latest.items():
        export(network, checkpoint, WEIGHTS)


if __name__ == "__main__":
    main()
