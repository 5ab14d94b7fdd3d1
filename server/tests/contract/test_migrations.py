from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from cornerflag.models.base import Base


async def test_migrated_database_matches_models(runtime):
    async with runtime.database.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []
