"""A deployment with real Janus, Kamailio as the carrier, baresip phones and Chromium softphones.

Janus, the voice process and every phone run in a private network. The API and the workers run
outside it.
"""

import contextlib
import json
import tempfile
from contextlib import contextmanager
from functools import cached_property
from pathlib import Path
from string import Template
from urllib.parse import urlsplit
from uuid import uuid4

import httpx
from sqlalchemy import make_url, update
from sqlalchemy.orm import Session

from dev.seed.steps.step_40_calls import ALWAYS_OPEN
from ledgerline.core.database import create_database_engine
from ledgerline.modules.accounts.models import Role, Team, User
from tests.integration.support.baresip import Phone
from tests.integration.support.chromium import Chromium
from tests.integration.support.mailpit import start_mailpit
from tests.integration.support.network import ADDRESS, PrivateNetwork
from tests.integration.support.processes import (
    PROJECT_DIRECTORY,
    SERVER_DIRECTORY,
    ProcessGroup,
    get_free_port,
    wait_until,
)
from tests.integration.support.production import ADMIN_EMAIL, COMMAND, create_deployment
from tests.integration.support.softphone import Softphone
from tests.integration.support.tones import Tone

CLIENT_NUMBER = "+12125550134"
CELL_NUMBER = "+19175550199"
TEAMMATE_EMAIL = "jordan@example.com"
TEAMMATE_NUMBER = "+12125550101"


class Telephony:
    """`advisor` and `teammate` are softphones; `client` and the advisor's `cell` are phones."""

    def __init__(self, deployment, network):
        self.deployment = deployment
        self.network = network
        self.processes = deployment.processes
        self._voice_port = get_free_port()
        self._probe_url = f"http://127.0.0.1:{self._voice_port}/probe"
        region = {
            "id": "test",
            "name": "Test region",
            "control_url": f"http://127.0.0.1:{self._voice_port}",
            "probe_url": self._probe_url,
        }
        deployment.environment |= {
            "VOICE_REGIONS": json.dumps([region]),
            "VOICE_CONTROL_SECRET": uuid4().hex,
            "JANUS_REGION": "test",
            "JANUS_API_SECRET": uuid4().hex,
            "JANUS_STATE_DIRECTORY": str(self.processes.directory / "voice"),
            "SIP_DOMAIN": ADDRESS,
            "SIP_USERNAME": "ledgerline",
            "SIP_PASSWORD": uuid4().hex,
            "SIP_MAX_INBOUND_CALLS": "3",
        }

    def start(self):
        carrier_config = self._render_config(Path(__file__).with_name("kamailio.cfg"))
        command = ["kamailio", "-DD", "-E", "-f", carrier_config, "-Y", self.processes.directory]
        self.network.start("kamailio", command)
        self._start_janus()
        self.chromium = Chromium(self.network)
        self.network.publish_port(self._voice_port)
        self._start_voice()
        self.deployment.start()
        self._add_users()
        self.client = Phone(self.network, CLIENT_NUMBER, Tone.CLIENT)
        self.cell = Phone(self.network, CELL_NUMBER, Tone.CELL)
        self._wait_until_registered(1)

    @cached_property
    def advisor(self):
        return self._create_softphone(ADMIN_EMAIL, Tone.ADVISOR)

    @cached_property
    def teammate(self):
        return self._create_softphone(TEAMMATE_EMAIL, Tone.TEAMMATE)

    def restart_janus(self):
        self._restart(self.janus, self._start_janus)

    def restart_voice(self):
        self._restart(self.voice, self._start_voice)

    def reset(self):
        """End whatever the previous test left."""
        for party in (self.client, self.cell, self.advisor, self.teammate):
            party.reset()

    def _restart(self, process, start_process):
        registration_count = self._count_registrations()
        self.processes.kill(process)
        start_process()
        self._wait_until_registered(registration_count + 1)

    def _start_janus(self):
        for path in (PROJECT_DIRECTORY / "deploy" / "janus").iterdir():
            config_directory = self._render_config(path).parent
        self.janus = self.network.start("janus", ["janus", "--configs-folder", config_directory])

    def _start_voice(self):
        self.voice = self.network.start(
            "voice",
            [*COMMAND, "voice", "--port", self._voice_port],
            environment=self.deployment.environment | self._service_urls,
            working_directory=SERVER_DIRECTORY,
        )

    def _count_registrations(self):
        return (self.processes.directory / "voice.log").read_text().count("trunk_registered")

    def _wait_until_registered(self, registration_count):
        wait_until(self._is_probe_successful)
        wait_until(lambda: self._count_registrations() >= registration_count)

    @cached_property
    def _service_urls(self):
        """The addresses of MySQL and Redis as seen from inside the network."""
        urls = {}
        for name, default_port in (("DATABASE_URL", 3306), ("REDIS_URL", 6379)):
            url = urlsplit(self.deployment.environment[name])
            self.network.import_port(url.port or default_port, url.hostname)
            inner_url = make_url(url.geturl()).set(host="127.0.0.1")
            urls[name] = inner_url.render_as_string(hide_password=False)
        return urls

    def _is_probe_successful(self):
        with contextlib.suppress(httpx.TransportError):
            return httpx.get(self._probe_url).is_success

    def _render_config(self, template_path):
        path = self.processes.directory / "config" / template_path.name
        path.parent.mkdir(exist_ok=True)
        values = self.deployment.environment | {"MEDIA_ADDRESS": ADDRESS}
        path.write_text(Template(template_path.read_text()).safe_substitute(values))
        return path

    def _add_users(self):
        engine = create_database_engine(self.deployment.environment["DATABASE_URL"])
        with Session(engine) as session, session.begin():
            session.execute(update(Team).values(business_hours=ALWAYS_OPEN))
            admin = session.query(User).one()
            admin.cell_number = CELL_NUMBER
            teammate = User(
                team_id=admin.team_id,
                role=Role.MEMBER,
                name="Jordan Park",
                email=TEAMMATE_EMAIL,
                business_number=TEAMMATE_NUMBER,
                timezone=admin.timezone,
                created_at=admin.created_at,
            )
            session.add(teammate)
        engine.dispose()

    def _create_softphone(self, email, tone):
        page_path = self.processes.directory / "softphone.html"
        page_path.write_text("<!doctype html><title>Softphone</title>")
        page = self.chromium.open_page(page_path.as_uri(), tone)
        return Softphone(self.deployment.sign_in(email), page)


@contextmanager
def start_telephony(directory, environment=None):
    """Yield a started Telephony. `environment` adds to the deployment's variables."""
    with (
        # The path of a Unix socket is limited to 107 bytes, which pytest's directories can exceed.
        tempfile.TemporaryDirectory() as socket_directory,
        ProcessGroup(directory) as processes,
        create_deployment(processes, start_mailpit(processes)) as deployment,
    ):
        deployment.environment |= environment or {}
        telephony = Telephony(deployment, PrivateNetwork(processes, Path(socket_directory)))
        telephony.start()
        yield telephony
