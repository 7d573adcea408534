#!/bin/sh
# Lints, format-checks and type-checks the trainer.
exec "$(dirname "$0")/in-environment.sh" sh -c 'ruff check && ruff format --check && mypy'
