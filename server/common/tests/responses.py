def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert get_error(response) == (400, "validation_error"), response.content
    return list(response.json()["fields"])
