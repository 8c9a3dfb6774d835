import asyncio
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Of OWASP's equally strong Argon2id settings, this one needs the least memory. The allocator keeps
# that memory for each thread after a rush of sign-ins.
_hasher = PasswordHasher(time_cost=5, memory_cost=7 * 1024, parallelism=1)
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="code-hashing")


async def hash_code(code: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_hasher.hash, code))


async def matches_hash(code: str, code_hash: str) -> bool:
    try:
        return await asyncio.wrap_future(_executor.submit(_hasher.verify, code_hash, code))
    except VerifyMismatchError:
        return False
