import importlib
import pkgutil

from dev.seed import steps
from dev.seed.context import SeedContext
from dev.settings import DevelopmentSettings


def seed_database(settings: DevelopmentSettings) -> None:
    """Run `seed` of each file in `steps`, in the order of the numbers in their names."""
    context = SeedContext(settings)
    for step in pkgutil.iter_modules(steps.__path__, f"{steps.__name__}."):
        importlib.import_module(step.name).seed(context)
    context.clock.time = context.now
    context.run_background_work()
