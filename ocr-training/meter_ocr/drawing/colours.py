"""Random colours of the materials found on and around a meter."""

from .dice import between, normal, pick, weighted

Colour = tuple[float, ...]


def shade(colour: Colour, factor: float) -> Colour:
    return tuple(min(255.0, channel * factor) for channel in colour)


def blend(first: Colour, second: Colour, share: float) -> Colour:
    return tuple(a + (b - a) * share for a, b in zip(first, second, strict=True))


def grey(low: float, high: float) -> Colour:
    level = between(low, high)
    return tuple(min(255.0, max(0.0, level + normal(0, 5))) for _ in range(3))


def red() -> Colour:
    green = between(15, 95)
    return (between(165, 250), green, green + between(-12, 30))


def blue() -> Colour:
    return (between(5, 60), between(40, 140), between(110, 235))


def brass() -> Colour:
    return shade((between(195, 230), between(150, 190), between(40, 120)), between(0.45, 1.1))


def mud() -> Colour:
    return shade((between(150, 190), between(110, 150), between(60, 120)), between(0.25, 1.2))


def algae() -> Colour:
    return shade((between(60, 130), between(120, 160), between(30, 80)), between(0.35, 1.1))


def anything() -> Colour:
    return (between(0, 255), between(0, 255), between(0, 255))


def ink() -> Colour:
    return weighted((6, grey(0, 70)), (1, grey(60, 150)), (1, red()), (1, blue()))


def dirt() -> Colour:
    return pick((mud, mud, mud, algae))()
