import itertools
import json
from functools import partialmethod

from dev.seed.firms import connect_archiver
from ledgerline.core.events import read_events
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Role
from ledgerline.modules.accounts.schemas import NewUser
from ledgerline.modules.auth.sessions import create_session

_member_indexes = itertools.count()


class Member:
    """A signed-in user. `get`, `post` and the rest call the API with their token."""

    def __init__(self, client, user, token):
        self.client = client
        self.runtime = client.app.state.runtime
        self.user = user
        self.id = str(user.id)
        self.headers = {"Authorization": f"Bearer {token}"}

    def request(self, method, path, *, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def list_all(self, path, **parameters):
        """Return the items of every page of the list at `path`."""
        items, cursor = [], ""
        while cursor is not None:
            page = get_json(self.get(path, params={**parameters, "cursor": cursor}))
            items += page["items"]
            cursor = page["nextCursor"]
        return items

    def list_events(self, event_type=None):
        """Return the payloads of the stored events that this user may receive."""
        with self.runtime.begin() as transaction:
            events = read_events(transaction.connection, self.user.team_id, after=0, limit=100_000)
        payloads = [
            json.loads(event.payload) for event in events if event.is_visible_to(self.user.id)
        ]
        return [payload for payload in payloads if event_type in (None, payload["type"])]

    def connect_socket(self, after=None):
        query = "" if after is None else f"?after={after}"
        return self.client.websocket_connect(f"/events{query}", headers=dict(self.headers))


def get_json(response):
    """Return the body of a response that is expected to succeed."""
    assert response.is_success, response.text
    return response.json()


def create_team(runtime, *, name="Harbor Point Wealth", is_archiver_connected=True):
    with runtime.begin() as transaction:
        team = accounts.create_team(transaction, name=name, timezone="America/New_York")
        if is_archiver_connected:
            connect_archiver(transaction, team)
        return team


def create_member(client, team, *, name="Renee Dubois", role=Role.MEMBER):
    index = next(_member_indexes)
    new_user = NewUser(
        name=name,
        email=f"member{index}@example.com",
        role=role,
        business_number=f"+1{701 + index // 100}55501{index % 100:02d}",
    )
    with client.app.state.runtime.begin() as transaction:
        user = accounts.create_user(transaction, team, new_user)
        return Member(client, user, create_session(transaction, user, None).token)


def sign_in_device(member, device_name=None):
    """Return `member` with a new session."""
    with member.runtime.begin() as transaction:
        token = create_session(transaction, member.user, device_name).token
    return Member(member.client, member.user, token)
