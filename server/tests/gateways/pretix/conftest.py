import pytest

from tests.factories import START_TIME
from tests.gateways.pretix.helpers import create_intercepted_platform


@pytest.fixture
def platform(pretix, pretix_app):
    return create_intercepted_platform(pretix_app, lambda request: None)


@pytest.fixture
def date(pretix):
    return pretix.add_date(title="Demo night", starts_at=START_TIME, capacity=2)
