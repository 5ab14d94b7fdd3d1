import pytest

from tests.assertions import get_error, get_items, get_json


@pytest.mark.parametrize(
    ("query", "expected_city"),
    [
        ("cologne", ("Köln", "Germany")),
        ("koln", ("Köln", "Germany")),
        ("  SAO  paulo ", ("São Paulo", "Brazil")),
        ("lond", ("London", "United Kingdom")),
        ("London, Canada", ("London", "Canada")),
        ("paris, texas", ("Paris", "Texas, United States")),
        ("Москва", ("Moscow", "Russia")),
    ],
)
async def test_search_returns_best_match_first(client, query, expected_city):
    city = get_items(await client.get("/cities", params={"query": query}))[0]

    assert (city["name"], city["regionName"]) == expected_city


@pytest.mark.parametrize("query", ["", "%", "_____"])
async def test_search_has_no_wildcards(client, query):
    assert get_items(await client.get("/cities", params={"query": query})) == []


async def test_search_returns_422_for_nul(client):
    assert get_error(await client.get("/cities", params={"query": "a\x00"})) == (422, "invalid_input")


async def test_cursor_continues_after_the_best_matches(client):
    first_page = get_json(await client.get("/cities", params={"query": "london, canada", "limit": 2}))

    params = {"query": "london, canada", "limit": 3, "cursor": first_page["nextCursor"]}
    second_page = get_json(await client.get("/cities", params=params))

    expected_cities = get_items(await client.get("/cities", params={"query": "london, canada", "limit": 5}))
    assert first_page["items"] + second_page["items"] == expected_cities
