import importlib
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine

from centroid import models
from centroid.core.database import build_driver_url
from centroid.core.settings import DatabaseSettings
from centroid.models.base import Base

# Importing a model module adds its tables to Base.metadata.
for module in pkgutil.iter_modules(models.__path__, prefix="centroid.models."):
    importlib.import_module(module.name)

# The `alembic` command passes no attributes and reads DATABASE_URL.
settings = DatabaseSettings(**context.config.attributes)

with create_engine(
    build_driver_url(settings.database_url), poolclass=NullPool
).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
