import os
import subprocess
import sys
from pathlib import Path

MANAGE_PATH = Path(__file__).resolve().parents[2] / "manage.py"


def run_management_command(*arguments, **environment):
    return subprocess.run(
        [sys.executable, MANAGE_PATH, *arguments],
        env={**os.environ, **environment},
        capture_output=True,
        text=True,
    )
