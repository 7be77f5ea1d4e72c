def test_oversized_json_body_is_refused(client):
    assert client.post("/auth/request-code", json={"email": "x" * 2**20}).status_code == 413


def test_oversized_body_without_a_declared_length_is_refused(client):
    chunks = (b" " * 2**19 for _ in range(3))

    assert client.post("/auth/request-code", content=chunks).status_code == 413


def test_deeply_nested_json_is_refused(client):
    headers = {"Content-Type": "application/json"}

    response = client.post("/auth/request-code", content="[" * 100_000, headers=headers)

    assert response.status_code == 400
