from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(runtime):
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def add_statement(connection, cursor, statement, *_):
        statements.append(statement)

    engines = (runtime.engine, runtime.read_only_engine)
    for engine in engines:
        event.listen(engine, "before_cursor_execute", add_statement)
    try:
        yield statements
    finally:
        for engine in engines:
            event.remove(engine, "before_cursor_execute", add_statement)
