from dataclasses import dataclass
from pathlib import Path
from string import Template
from uuid import uuid4

import httpx

from tests.integration.support.processes import PROJECT_DIRECTORY, get_free_port, wait_until

CARRIER_SCRIPT_PATH = Path(__file__).with_name("smpp_carrier.mjs")


@dataclass
class SmppCarrier:
    control_url: str

    def get_state(self):
        return httpx.get(self.control_url).json()

    def get_received_text(self):
        """Join the received parts, rejoining an emoji that was split between two of them."""
        text = "".join(part["text"] for part in self.get_state()["parts"])
        return text.encode("utf-16", "surrogatepass").decode("utf-16")

    def send_client_text(self, *, sender, recipient, body):
        httpx.post(self.control_url, json={"from": sender, "to": recipient, "body": body})


def start_kannel(deployment):
    """Start an SMPP carrier and Kannel, and add Kannel's settings to `deployment`."""
    processes = deployment.processes
    smpp_port, control_port, box_port, sendsms_port = (get_free_port() for _ in range(4))
    processes.start(
        "carrier", ["node", CARRIER_SCRIPT_PATH, smpp_port, control_port], port=control_port
    )
    deployment.environment |= {
        "KANNEL_URL": f"http://127.0.0.1:{sendsms_port}",
        "KANNEL_USERNAME": "ledgerline",
        "KANNEL_PASSWORD": uuid4().hex,
        "KANNEL_CALLBACK_SECRET": uuid4().hex,
    }
    for name in ("messages", "reports"):
        (processes.directory / name).mkdir()
    configuration = Template((PROJECT_DIRECTORY / "deploy/kannel.conf").read_text())
    configuration_path = processes.directory / "kannel.conf"
    configuration_path.write_text(
        configuration.safe_substitute(
            deployment.environment,
            KANNEL_ADMIN_PORT=get_free_port(),
            KANNEL_BOX_PORT=box_port,
            KANNEL_SENDSMS_PORT=sendsms_port,
            KANNEL_SPOOL_DIRECTORY=processes.directory,
            SMPP_HOST="127.0.0.1",
            SMPP_PORT=smpp_port,
            SMPP_USERNAME="ledgerline",
            SMPP_PASSWORD="secret",
        )
    )
    processes.start("bearerbox", ["bearerbox", "-v", "1", configuration_path], port=box_port)
    processes.start("smsbox", ["smsbox", "-v", "1", configuration_path], port=sendsms_port)
    carrier = SmppCarrier(f"http://127.0.0.1:{control_port}")
    wait_until(lambda: carrier.get_state()["isBound"])
    return carrier
