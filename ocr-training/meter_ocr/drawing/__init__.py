"""Everything the networks ever see is drawn here. Pixels are RGB."""
