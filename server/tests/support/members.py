def put_member(admin, member, **changes):
    user = member.user
    fields = {"name": user.name, "email": user.email, "role": user.role}
    request = fields | {"businessNumber": user.business_number} | changes
    return admin.put(f"/admin/members/{member.id}", json=request)


def post_deactivation(admin, member, successor):
    return admin.post(f"/admin/members/{member.id}/deactivate", json={"successorId": successor.id})


def deactivate_member(admin, member, successor):
    response = post_deactivation(admin, member, successor)
    assert response.is_success, response.text
