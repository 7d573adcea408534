"""Draws water meters and trains the two networks that read them."""
