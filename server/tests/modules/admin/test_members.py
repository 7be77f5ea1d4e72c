from functools import partial
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from ledgerline.core.actor import Actor
from ledgerline.modules.accounts.models import Role, User
from ledgerline.modules.admin import members
from ledgerline.modules.admin.schemas import UpdateMemberRequest
from tests.support.accounts import create_member, get_json
from tests.support.compliance import list_audit_descriptions
from tests.support.concurrency import run_concurrently
from tests.support.database import can_lock_row
from tests.support.members import deactivate_member, post_deactivation, put_member
from tests.support.messaging import receive_text

NEW_MEMBER = {
    "name": "Omar Haddad",
    "email": "Omar@Example.com",
    "role": "member",
    "businessNumber": "(212) 555-0177",
}


def post_member(admin, **changes):
    return admin.post("/admin/members", json={"id": str(uuid4())} | NEW_MEMBER | changes)


def test_added_member_can_request_a_code(client, admin):
    post_member(admin)

    assert client.post("/auth/request-code", json={"email": "omar@example.com"}).is_success


def test_repeated_request_adds_one_member(admin):
    member_id = str(uuid4())

    responses = [post_member(admin, id=member_id) for _ in range(2)]

    assert [get_json(response)["id"] for response in responses] == [member_id] * 2


def test_invalid_number_is_reported_at_its_field(admin):
    assert post_member(admin, businessNumber="12").json()["field"] == "businessNumber"


def test_number_of_a_teammate_is_refused(admin, advisor):
    response = post_member(admin, businessNumber=advisor.user.business_number)

    assert response.json()["code"] == "number_taken"


def test_previous_number_still_reaches_the_member(admin, advisor):
    get_json(put_member(admin, advisor, businessNumber="+12125550177"))

    receive_text(advisor, "Sent to the previous number")

    assert len(advisor.list_all("/conversations")) == 1


def test_forwarded_number_can_be_given_to_a_new_member(admin, advisor):
    deactivate_member(admin, advisor, admin)

    get_json(post_member(admin, businessNumber=advisor.user.business_number))

    assert admin.get(f"/admin/members/{admin.id}").json()["forwardedNumbers"] == []


def test_forwarded_number_is_refused_to_another_firm(admin, advisor, other_firm_admin):
    deactivate_member(admin, advisor, admin)

    response = post_member(other_firm_admin, businessNumber=advisor.user.business_number)

    assert response.json()["code"] == "number_taken"


def test_released_number_is_no_longer_forwarded(admin, advisor):
    deactivate_member(admin, advisor, admin)

    path = f"/admin/members/{admin.id}/forwarded-numbers/{advisor.user.business_number}"

    assert admin.delete(path).json()["forwardedNumbers"] == []


def test_promotion_applies_to_the_existing_token(admin, advisor):
    put_member(admin, advisor, role="admin")

    assert advisor.get("/admin/archive/health").is_success


def test_role_change_is_sent_to_the_members_devices(admin, advisor):
    put_member(admin, advisor, role="admin")

    assert advisor.list_events("user.updated")[-1]["user"]["role"] == "admin"


def test_role_change_is_audited(admin, advisor):
    put_member(admin, advisor, role="admin")

    expected = ["Changed Alex Morgan’s role from member to admin"]
    assert list_audit_descriptions(admin, "change") == expected


def test_email_change_signs_the_member_out(admin, advisor):
    put_member(admin, advisor, email="new@example.com")

    assert advisor.get("/me").status_code == 401


def test_last_admin_cannot_be_demoted(admin):
    assert put_member(admin, admin, role="member").json()["code"] == "last_admin"


def test_last_admin_cannot_be_deactivated(admin, advisor):
    assert post_deactivation(admin, admin, advisor).json()["code"] == "last_admin"


def test_two_admins_cannot_demote_each_other_at_once(client, team, admin):
    other_admin = create_member(client, team, role=Role.ADMIN)

    run_concurrently(
        partial(put_member, admin, other_admin, role="member"),
        partial(put_member, other_admin, admin, role="member"),
    )

    assert sorted(each["role"] for each in admin.list_all("/teammates")) == ["admin", "member"]


def test_demotion_locks_the_admin_who_remains(client, runtime, team, admin):
    other_user = create_member(client, team, role=Role.ADMIN).user
    actor = Actor(admin.user.id, team.id, uuid4(), is_admin=True)
    request = UpdateMemberRequest.model_validate(NEW_MEMBER)

    with runtime.begin() as transaction, runtime.begin() as other_transaction:
        members.update_member(transaction, actor, other_user.id, request)

        assert not can_lock_row(other_transaction, User, admin.user.id)


def test_deactivation_closes_the_members_open_socket(admin, advisor):
    with advisor.connect_socket() as socket:
        socket.receive_json()

        deactivate_member(admin, advisor, admin)

        with pytest.raises(WebSocketDisconnect) as disconnection:
            socket.receive_json()
    assert disconnection.value.code == 4401


def test_successor_from_another_firm_is_refused(admin, advisor, other_firm_admin):
    assert post_deactivation(admin, advisor, other_firm_admin).json()["code"] == "invalid_successor"


def test_member_cannot_be_their_own_successor(admin, advisor):
    assert post_deactivation(admin, advisor, advisor).json()["code"] == "invalid_successor"


def test_deactivated_member_cannot_request_a_code(client, admin, advisor):
    deactivate_member(admin, advisor, admin)

    assert client.post("/auth/request-code", json={"email": advisor.user.email}).status_code == 404


def test_edit_does_not_undo_a_deactivation(admin, advisor):
    deactivate_member(admin, advisor, admin)

    assert put_member(admin, advisor).status_code == 409


def test_reactivation_does_not_restore_old_tokens(admin, advisor):
    deactivate_member(admin, advisor, admin)

    member = get_json(put_member(admin, advisor, reactivate=True))

    assert (member["isActive"], advisor.get("/me").status_code) == (True, 401)
