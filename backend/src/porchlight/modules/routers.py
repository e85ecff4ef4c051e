import importlib
import pkgutil
from importlib.util import find_spec

from fastapi import APIRouter

from porchlight import modules


def list_routers() -> list[APIRouter]:
    """Return the `router` of every module that has a `routes.py`."""
    packages = [info.name for info in pkgutil.iter_modules(modules.__path__, f"{modules.__name__}.") if info.ispkg]
    return [importlib.import_module(f"{name}.routes").router for name in packages if find_spec(f"{name}.routes")]
