from sqlalchemy import event


def record_statements(runtime, action):
    """Call `action`, and return the SQL statements that it executed."""
    statements = []

    def add_statement(connection, cursor, statement, *_):
        # The event hub polls the counters on its own schedule.
        if not statement.startswith("SELECT event_counters"):
            statements.append(statement)

    engines = (runtime.engine, runtime.read_only_engine)
    for engine in engines:
        event.listen(engine, "before_cursor_execute", add_statement)
    try:
        action()
    finally:
        for engine in engines:
            event.remove(engine, "before_cursor_execute", add_statement)
    return statements
