#!/bin/sh
# Retrains the weights in server/assets/ocr. Needs the Debian packages in font-packages.txt.
export OMP_NUM_THREADS=1
# Keeping freed memory in the process makes each step about a quarter faster.
export MALLOC_MMAP_THRESHOLD_=1073741824 MALLOC_TRIM_THRESHOLD_=4294967296
exec "$(dirname "$0")/in-environment.sh" python -m meter_ocr.retrain
