import pkgutil
from importlib import import_module
from types import ModuleType


def import_submodules(package: ModuleType) -> dict[str, ModuleType]:
    """Import every module of `package`, so that a feature registers itself by adding a file."""
    return {name: import_module(f"{package.__name__}.{name}") for _, name, _ in pkgutil.iter_modules(package.__path__)}
