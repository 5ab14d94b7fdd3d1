def get_json(response):
    """Assert that the response is successful, and return its body."""
    assert response.is_success, f"expected a 2xx status, got {response.status_code}: {response.text}"
    return response.json() if response.content else None


def get_items(response):
    return get_json(response)["items"]


def get_error(response):
    """Return the status and error code, for comparison with a tuple such as (409, "last_manager")."""
    return response.status_code, response.json().get("code")
