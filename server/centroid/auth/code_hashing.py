import asyncio
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's minimum for Argon2id. With two threads, a rush of sign-ins takes at most 38 MiB.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="code-hashing")


async def hash_code(code: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_hasher.hash, code))


async def matches_hash(code: str, code_hash: str) -> bool:
    try:
        return await asyncio.wrap_future(_executor.submit(_hasher.verify, code_hash, code))
    except VerifyMismatchError:
        return False
