from tests.access.registry import public_operations

public_operations["check_liveness"] = "returns no data"
public_operations["check_readiness"] = "returns no user data"
