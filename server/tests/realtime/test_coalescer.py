import asyncio
from uuid import uuid4

from centroid.realtime.hub import Coalescer


async def test_first_message_is_sent_at_once():
    sent_messages = []

    Coalescer(sent_messages.append, interval_seconds=60).add_message(None, "first")

    assert sent_messages == ["first"]


async def test_burst_is_reduced_to_its_first_and_last_message():
    sent_messages = asyncio.Queue()
    coalescer = Coalescer(sent_messages.put_nowait, interval_seconds=0)

    for count in range(1, 301):
        coalescer.add_message(None, str(count))

    assert [await sent_messages.get() for _ in range(2)] == ["1", "300"]


async def test_messages_with_different_keys_are_all_sent():
    sent_messages = asyncio.Queue()
    coalescer = Coalescer(sent_messages.put_nowait, interval_seconds=0)

    for message in ("talk", "workshop", "social"):
        coalescer.add_message(uuid4(), message)

    assert [await sent_messages.get() for _ in range(3)] == ["talk", "workshop", "social"]
