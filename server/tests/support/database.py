from sqlalchemy import select

from ledgerline.core.database import Base


def delete_all_rows(engine):
    """One query finds the few tables that a test has used, which is faster than emptying all."""
    used_tables_query = " UNION ALL ".join(
        f"(SELECT '{name}' FROM `{name}` LIMIT 1)" for name in Base.metadata.tables
    )
    with engine.begin() as connection:
        connection.exec_driver_sql("SET foreign_key_checks = 0")
        for name in connection.exec_driver_sql(used_tables_query).scalars().all():
            connection.exec_driver_sql(f"DELETE FROM `{name}`")
        connection.exec_driver_sql("SET foreign_key_checks = 1")


def can_lock_row(transaction, model, row_id):
    statement = select(model.id).filter_by(id=row_id).with_for_update(skip_locked=True)
    return transaction.session.scalar(statement) is not None
