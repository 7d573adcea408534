"""Writes a trained network as the ONNX file that the server runs, with logits turned into probabilities."""

from pathlib import Path

import torch
from torch import Tensor, nn

from ..drawing.strips import STRIP_HEIGHT, STRIP_WIDTH
from .networks import Finder, Reader


class ServedFinder(Finder):
    def forward(self, pixels: Tensor) -> Tensor:
        return super().forward(pixels).sigmoid()


class ServedReader(Reader):
    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        classes, phases, geometry, whole = super().forward(pixels)
        geometry = torch.cat([geometry[:, :1].sigmoid(), geometry[:, 1:]], 1)
        return classes.softmax(1), phases.softmax(1), geometry, whole.sigmoid()


def export(name: str, checkpoint: Path, folder: Path) -> None:
    is_finder = name == "finder"
    network: nn.Module = ServedFinder() if is_finder else ServedReader()
    network.load_state_dict(torch.load(checkpoint))
    torch.onnx.export(
        network.eval(),
        (torch.zeros(1, 3, 96, 96) if is_finder else torch.zeros(1, 3, STRIP_HEIGHT, STRIP_WIDTH),),
        folder / f"{name}.onnx",
        input_names=["pixels"],
        output_names=["windows"] if is_finder else ["classes", "phases", "geometry", "whole"],
        dynamic_axes={"pixels": {2: "height", 3: "width"}} if is_finder else None,
        opset_version=17,
        dynamo=False,
    )
