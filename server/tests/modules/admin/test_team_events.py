from ledgerline.modules.accounts import service as accounts


def test_team_event_includes_a_concurrent_change(runtime, team):
    with runtime.begin() as transaction:
        stale_team = accounts.get_team(transaction, team.id)
        with runtime.begin() as concurrent_transaction:
            accounts.get_team(concurrent_transaction, team.id).crm_connected = True
        stale_team.timezone = "America/Chicago"

        response = accounts.publish_team(transaction, stale_team)

    assert (response.crm_connected, response.timezone) == (True, "America/Chicago")
