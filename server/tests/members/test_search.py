import pytest

from tests.members.helpers import list_names


async def search_names(client, query, group="byName"):
    response = await client.get("/members", params={"q": query})
    return list_names(response.json()[group]["items"])


async def test_results_are_grouped_by_the_matching_field(client, factory):
    await factory.create_member(name="Victor Hale")
    await factory.create_member(name="Mei Lin", company="Victory Labs")
    await factory.create_member(name="Omar Haddad", interests=["Evals", "Cache eviction"])

    results = (await client.get("/members", params={"q": "vict"})).json()

    assert {group: list_names(page["items"]) for group, page in results.items()} == {
        "byName": ["Victor Hale"],
        "byCompany": ["Mei Lin"],
        "byInterest": ["Omar Haddad"],
    }


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("diaz", "José Díaz"),
        ("DÍAZ", "José Díaz"),
        ("di\u0301az", "José Díaz"),
        ("  diaz   jose ", "José Díaz"),
        ("íA", "José Díaz"),
        ("j", "José Díaz"),
        ("de la cruz", "Ana de la Cruz"),
        ("ruz", "Ana de la Cruz"),
        ("小明", "王小明"),
        ("ДМИТ", "Дмитрий"),
        ("🚀", "Kit 🚀"),
    ],
)
async def test_search_ignores_case_accents_and_word_order(client, factory, query, expected_name):
    for name in ("José Díaz", "Ana de la Cruz", "王小明", "Дмитрий", "Kit 🚀"):
        await factory.create_member(name=name)

    assert await search_names(client, query) == [expected_name]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("%", "100% AI"),
        ("100%", "100% AI"),
        ("100％", "100% AI"),
        ("_", "deep_net"),
        ("deep_", "deep_net"),
        ("o'r", "O'Reilly"),
        ("O’Reilly", "O'Reilly"),
        ("c++", "C++ Guild"),
        ("dos\\", "DOS\\Shell"),
    ],
)
async def test_special_characters_are_plain_text(client, factory, query, expected_name):
    names = (
        "100% AI",
        "1000 AI",
        "deep_net",
        "deepnet",
        "O'Reilly",
        "C++ Guild",
        "C+",
        "DOS\\Shell",
    )
    for name in names:
        await factory.create_member(name=name)

    assert await search_names(client, query) == [expected_name]


async def test_every_word_must_match(client, factory):
    await factory.create_member(name="José Díaz")

    assert await search_names(client, "jose cruz") == []


async def test_blank_query_matches_nobody(client):
    assert await search_names(client, "  ") == []


async def test_names_with_a_word_that_starts_with_the_query_come_first(client, factory):
    for name in ("Diana Ross", "Zoe Anand", "Hana Okafor", "Ana Cruz"):
        await factory.create_member(name=name)

    names = await search_names(client, "ana")

    assert names == ["Ana Cruz", "Zoe Anand", "Diana Ross", "Hana Okafor"]


async def test_search_follows_a_profile_edit(client):
    await client.patch("/me", json={"interests": ["Robotics"]})

    assert await search_names(client, "robot", "byInterest") == ["Alex Moreno"]


async def test_hidden_member_finds_themself(client):
    await client.patch("/me", json={"hiddenFromLists": True})

    assert await search_names(client, "alex") == ["Alex Moreno"]


async def test_notes_are_not_searched(client, factory):
    mei = await factory.create_member(name="Mei Lin")
    await client.put(f"/saved/{mei.id}", json={"note": "reranker"})

    results = (await client.get("/members", params={"q": "reranker"})).json()

    assert [page["items"] for page in results.values()] == [[], [], []]


async def test_pages_of_a_group_hold_each_match_once(client, factory):
    members = [await factory.create_member(company="Tally") for _ in range(25)]

    first_page = (await client.get("/members", params={"q": "tally"})).json()["byCompany"]
    parameters = {"q": "tally", "cursor": first_page["nextCursor"]}
    last_page = (await client.get("/members/search/company", params=parameters)).json()

    names = list_names(first_page["items"] + last_page["items"])
    assert sorted(names) == sorted(member.name for member in members)
    assert (len(first_page["items"]), last_page["nextCursor"]) == (20, None)


async def test_overlong_query_is_refused(client):
    response = await client.get("/members", params={"q": "x" * 101})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["q"])
