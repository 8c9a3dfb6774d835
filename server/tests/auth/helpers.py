EMAIL = "mina@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code/request", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/code/verify", json={"email": email, "code": code})


async def receive_code(client, mailer, email=EMAIL):
    (await request_code(client, email)).raise_for_status()
    return mailer.find_sign_in_code(email)


async def sign_in(client, mailer, email=EMAIL):
    return await verify_code(client, await receive_code(client, mailer, email), email)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def guess_wrongly(client, code, attempt_count):
    for _ in range(attempt_count):
        await verify_code(client, get_wrong_code(code))
