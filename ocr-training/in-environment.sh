#!/bin/sh
# Runs a command in this folder with the trainer's Python, which is installed on first use. Needs micromamba.
set -eu
cd "$(dirname "$0")"

prefix="${XDG_CACHE_HOME:-$HOME/.cache}/village-water-billing/ocr-$(cksum <environment.yml | cut -d' ' -f1)"
if [ ! -e "$prefix/installed" ]; then
  micromamba create --yes --prefix "$prefix" --file environment.yml
  touch "$prefix/installed"
fi
PATH="$prefix/bin:$PATH" exec "$@"
