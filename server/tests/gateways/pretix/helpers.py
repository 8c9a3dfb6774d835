import httpx

from dev.fake_pretix.app import create_booking_platform


def create_intercepted_platform(pretix_app, intercept):
    """`intercept(request)` returns a response, or None to let the fake pretix answer."""
    transport = httpx.ASGITransport(pretix_app)

    async def handle_request(request):
        return intercept(request) or await transport.handle_async_request(request)

    return create_booking_platform("http://127.0.0.1", httpx.MockTransport(handle_request))


def fail_second_page(request):
    return httpx.Response(500) if request.url.params.get("page") == "2" else None


def create_page_response(*results):
    return httpx.Response(200, json={"next": None, "results": results})
