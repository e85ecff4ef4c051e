def get_error_code(response):
    return response.json()["error"]["code"]


def get_items(response):
    return response.raise_for_status().json()["items"]


def get_user_ids(response):
    return [item["profile"]["userId"] for item in get_items(response)]
