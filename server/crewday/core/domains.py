from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules
from types import ModuleType

import crewday


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `crewday.<domain>.<module_name>` from each domain package that has it, in name order."""
    package_names = sorted(module.name for module in iter_modules(crewday.__path__) if module.ispkg)
    module_paths = [f"crewday.{package_name}.{module_name}" for package_name in package_names]
    return [import_module(path) for path in module_paths if find_spec(path)]
