import pytest

TEN_INTERESTS = [f"Topic {number}" for number in range(10)]


async def test_me_holds_the_private_fields(client, member):
    response = await client.get("/me")

    assert response.json() == {
        "id": str(member.id),
        "name": "Alex Moreno",
        "role": None,
        "company": None,
        "photoUrl": None,
        "interests": [],
        "linkUrl": None,
        "email": member.email,
        "qrToken": member.qr_token,
        "points": 0,
        "isOrganizer": False,
        "isProfileComplete": True,
        "hiddenFromLists": False,
        "remindersEnabled": True,
        "newsEnabled": True,
    }


@pytest.mark.parametrize(
    ("changes", "is_complete"), [({"name": "Mina Ito"}, True), ({"role": "Founder"}, False)]
)
async def test_only_a_name_completes_the_profile(factory, changes, is_complete):
    newcomer = await factory.create_member(name="", profile_completed_at=None)
    client = await factory.create_client(newcomer)

    response = await client.patch("/me", json=changes)

    assert response.json()["isProfileComplete"] is is_complete


@pytest.mark.parametrize(
    "changes",
    [
        {"role": "CTO"},
        {"hiddenFromLists": True},
        {"remindersEnabled": False},
        {"newsEnabled": False},
    ],
)
async def test_absent_fields_keep_their_values(client, changes):
    before = (await client.patch("/me", json={"company": "Tally", "interests": ["RAG"]})).json()

    await client.patch("/me", json=changes)

    assert (await client.get("/me")).json() == before | changes


async def test_member_cannot_set_server_owned_fields(client):
    before = (await client.get("/me")).json()

    await client.patch("/me", json={"isOrganizer": True, "points": 99, "email": "a@example.com"})

    assert (await client.get("/me")).json() == before


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "  Mina \n Ito ", "Mina Ito"),
        ("name", "😀" * 60, "😀" * 60),
        ("name", "ليلى حسن", "ليلى حسن"),
        ("name", "李明", "李明"),
        ("role", "x" * 60, "x" * 60),
        ("role", "   ", None),
        ("company", "", None),
        ("company", None, None),
        ("interests", ["RAG", " rag ", "Evals"], ["RAG", "Evals"]),
        ("interests", [*TEN_INTERESTS, "TOPIC 0"], TEN_INTERESTS),
        ("interests", ["😀" * 30], ["😀" * 30]),
        ("linkUrl", " github.com/mina ", "https://github.com/mina"),
        ("linkUrl", "HTTP://Example.com/Mina", "http://example.com/Mina"),
        ("linkUrl", "example.com:8443/a", "https://example.com:8443/a"),
        ("linkUrl", "", None),
    ],
)
async def test_field_is_accepted_as_people_type_it(client, field, value, expected):
    response = await client.patch("/me", json={field: value})

    assert response.json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "A"),
        ("name", "😀" * 61),
        ("name", "    "),
        ("name", "\u200b\u200b"),
        ("name", "Mina\x00"),
        ("name", None),
        ("role", "x" * 61),
        ("company", "x" * 61),
        ("interests", [*TEN_INTERESTS, "Topic 10"]),
        ("interests", ["x" * 31]),
        ("interests", [" "]),
        ("linkUrl", "javascript:alert(1)"),
        ("linkUrl", "ftp://example.com"),
        ("linkUrl", "mailto:mina@example.com"),
        ("linkUrl", "github.com@example.org"),
        ("linkUrl", "github"),
        ("linkUrl", "my site.com"),
        ("linkUrl", "example.com/" + "x" * 181),
        ("hiddenFromLists", None),
    ],
)
async def test_invalid_field_is_named_and_nothing_changes(client, field, value):
    before = (await client.get("/me")).json()

    response = await client.patch("/me", json={"newsEnabled": False, field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
    assert (await client.get("/me")).json() == before


async def test_rotation_replaces_the_qr_token(client, member):
    qr_token = (await client.post("/me/qr-token")).json()["qrToken"]

    assert len(qr_token) == 32
    assert (await client.get("/me")).json()["qrToken"] == qr_token != member.qr_token
