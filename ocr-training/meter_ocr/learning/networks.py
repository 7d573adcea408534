"""The two networks. Both take RGB pixels of 0..255 and do their own normalising."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from ..drawing.strips import CLASSES, PHASES

Pair = tuple[int, int]


def _layer(inputs: int, outputs: int, kernel: Pair = (3, 3), stride: Pair = (1, 1), dilation: int = 1) -> nn.Module:
    padding = (dilation * (kernel[0] // 2), dilation * (kernel[1] // 2))
    convolution = nn.Conv2d(inputs, outputs, kernel, stride, padding, dilation, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


def _halving(inputs: int, outputs: int) -> nn.Module:
    return _layer(inputs, outputs, stride=(2, 2))


class Residual(nn.Module):
    def __init__(self, channels: int, kernel: Pair = (3, 3), dilation: int = 1) -> None:
        super().__init__()
        self.change = _layer(channels, channels, kernel, dilation=dilation)

    def forward(self, features: Tensor) -> Tensor:
        return torch.add(features, self.change(features))


class Finder(nn.Module):
    """Marks counter windows: one logit for each 4 x 4 pixels. Sides must be multiples of 16."""

    def __init__(self) -> None:
        super().__init__()
        self.detail = nn.Sequential(_halving(3, 16), _halving(16, 24), Residual(24), _halving(24, 40), Residual(40))
        self.context = nn.Sequential(
            _halving(40, 64),
            *(Residual(64, dilation=dilation) for dilation in (1, 2, 1, 2)),
            _layer(64, 40, (1, 1)),
            nn.Upsample(scale_factor=2, mode="bilinear"),
        )
        self.merge = _layer(40, 32)
        self.head = nn.Conv2d(32, 4, 3, padding=1)

    @staticmethod
    def _neighbourhood(pixels: Tensor) -> Tensor:
        coarse = functional.avg_pool2d(functional.avg_pool2d(pixels, 8), 5, 1, 2, count_include_pad=False)
        smooth: Tensor = functional.interpolate(coarse, scale_factor=8.0, mode="bilinear")
        return smooth

    def forward(self, pixels: Tensor) -> Tensor:
        contrast = (pixels + 6) / (self._neighbourhood(pixels) + 6) - 1
        contrast = contrast / (self._neighbourhood(contrast.abs().mean(1, keepdim=True)) + 0.06)
        detail = self.detail(contrast.contiguous(memory_format=torch.channels_last))
        # Starting at "almost surely background" saves the first steps.
        return functional.pixel_shuffle(self.head(self.merge(detail + self.context(detail))), 2)[:, 0] - 3


class Reader(nn.Module):
    """Reads a strip column by column. See `Strip` for the meaning of its four outputs."""

    def __init__(self) -> None:
        super().__init__()
        width = 128
        self.columns = nn.Sequential(
            *(_halving(3, 16), _layer(16, 24), _halving(24, 48), Residual(48)),
            *(_layer(48, 64, stride=(2, 1)), Residual(64)),
            *(nn.Conv2d(64, width, (5, 1), bias=False), nn.BatchNorm2d(width), nn.ReLU(inplace=True)),
            *(Residual(width, (1, 3), dilation) for dilation in (1, 3, 6)),
        )
        self.broadcast = nn.Conv2d(2 * width, width, 1)
        self.reconsider = nn.Sequential(Residual(width, (1, 3), 2), Residual(width, (1, 3), 5))
        self.head = nn.Conv2d(width, CLASSES + 10 * PHASES + 3, 1)
        self.verdict = nn.Linear(2 * width, 1)

    @staticmethod
    def _summary(columns: Tensor) -> Tensor:
        return torch.cat([columns.mean(3, keepdim=True), columns.amax(3, keepdim=True)], 1)

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        contrast = (pixels + 4) / (pixels.mean((2, 3), keepdim=True) + 4) - 1
        contrast = contrast / ((contrast * contrast).mean((1, 2, 3), keepdim=True).sqrt() + 0.02)
        columns = self.columns(contrast)
        columns = self.reconsider(columns + self.broadcast(self._summary(columns)))
        classes, phases, geometry = self.head(columns)[:, :, 0].split([CLASSES, 10 * PHASES, 3], 1)
        whole = self.verdict(self._summary(columns).flatten(1))[:, 0]
        return classes, phases.reshape(-1, PHASES, 10, phases.shape[2]), geometry, whole
