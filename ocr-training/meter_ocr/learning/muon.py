"""Muon: momentum, orthogonalised. It trains these small networks in a fraction of Adam's steps."""

import torch
from torch import Tensor, nn

MOMENTUM = 0.9
WEIGHT_DECAY = 0.05
NEWTON_SCHULZ = (3.4445, -4.775, 2.0315)


def _orthogonalised(matrix: Tensor) -> Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ
    matrix = matrix / (matrix.square().sum().sqrt() + 1e-7)
    for _ in range(4):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Optimiser:
    """Muon for the hidden convolutions; AdamW for the first, the heads and the norms."""

    def __init__(self, network: nn.Module) -> None:
        self.velocities: dict[Tensor, Tensor] = {}
        others = []
        for name, weights in network.named_parameters():
            if weights.ndim == 4 and weights.shape[1] > 3 and not name.startswith("head"):
                self.velocities[weights] = torch.zeros_like(weights)
            else:
                others.append(weights)
        self.adam = torch.optim.AdamW(others, weight_decay=0.01, foreach=True)

    def step(self, rate: float) -> None:
        self.adam.param_groups[0]["lr"] = rate
        self.adam.step()
        with torch.no_grad():
            for weights, velocity in self.velocities.items():
                assert weights.grad is not None
                velocity.mul_(MOMENTUM).add_(weights.grad)
                update = _orthogonalised((weights.grad + MOMENTUM * velocity).reshape(len(weights), -1))
                # This scale makes a step about as large as Adam's at the same rate.
                size = rate * 0.2 * update.shape[1] ** 0.5
                weights.mul_(1 - rate * WEIGHT_DECAY).sub_(update.view(weights.shape), alpha=size)
