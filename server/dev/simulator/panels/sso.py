"""The sign-in page of the fake identity provider."""

import json
from html import escape
from urllib.parse import urlencode

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.fakes.sso import FakeIdentityProvider
from dev.simulator.dependencies import CurrentStore
from ledgerline.providers.sso.protocol import Identity

SIGN_IN_PAGE = """<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<link rel="icon" href="data:,">
<title>Test identity provider</title>
<form action="approve" style="display: grid; gap: 12px; padding: 24px; font: 16px system-ui">
  <h1>Test identity provider</h1>
  <input type="hidden" name="state" value="{state}">
  <label>Email <input type="email" name="email" value="alex@example.com" required></label>
  <button>Continue</button>
</form>
"""
# A desktop browser cannot follow the app's URL scheme, so the preview's popup hands the URL back.
RETURN_PAGE = """<!doctype html>
<script>
  const url = new URL({callback_path}, location).href;
  if (opener) opener.postMessage(url, '*');
  else location.replace(url);
</script>
"""

router = APIRouter(prefix="/sso", include_in_schema=False)


@router.get("/authorize")
def show_sign_in_page(state: str) -> HTMLResponse:
    return HTMLResponse(SIGN_IN_PAGE.format(state=escape(state)))


@router.get("/approve")
def approve_sign_in(store: CurrentStore, state: str, email: str) -> HTMLResponse:
    code = FakeIdentityProvider(store).issue_code(state, Identity(email, is_email_verified=True))
    callback_path = f"/auth/sso/callback?{urlencode({'code': code, 'state': state})}"
    return HTMLResponse(RETURN_PAGE.format(callback_path=json.dumps(callback_path)))
