"""Keeps hosts that users enter from reaching the server's own network.

A caller connects to the IP address that the guard returns. Connecting by name would resolve it a
second time, and the second answer can differ from the one that was checked.
"""

import socket
from collections.abc import Callable
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

from pydantic import IPvAnyNetwork
from pydantic_settings import BaseSettings

from ledgerline.providers.errors import ProviderError

HostResolver = Callable[[str], list[str]]

_GLOBAL_UNICAST_IPV6 = ip_network("2000::/3")
# `is_global` is true for these, but they lead to internal hosts.
_INTERNAL_NETWORKS = [
    ip_network("192.0.0.0/24"),  # IETF protocol assignments
    ip_network("168.63.129.16/32"),  # Azure's platform services
    ip_network("2002::/16"),  # 6to4, which embeds any IPv4 address
]


class AddressGuardSettings(BaseSettings):
    """The operator's allow-list. Each variable is a JSON array."""

    allowed_internal_hosts: list[str] = []
    allowed_internal_networks: list[IPvAnyNetwork] = []


class ForbiddenAddressError(ProviderError):
    """The address is not one that the server may connect to, so a retry cannot succeed."""


def resolve_with_dns(host: str) -> list[str]:
    return [str(entry[4][0]) for entry in socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)]


class AddressGuard:
    def __init__(
        self, settings: AddressGuardSettings, resolve_host: HostResolver = resolve_with_dns
    ) -> None:
        self._allowed_hosts = {host.lower() for host in settings.allowed_internal_hosts}
        self._allowed_networks = settings.allowed_internal_networks
        self._resolve_host = resolve_host

    def resolve_allowed_address(self, host: str, *, is_encrypted: bool = True) -> str:
        """Return the IP address to connect to. Only allow-listed hosts may be unencrypted."""
        try:
            addresses = [ip_address(address) for address in self._resolve_host(host)]
        except (OSError, ValueError) as error:
            raise ProviderError(f"host={host} could not be resolved") from error
        for address in addresses:
            if self._is_allow_listed(host, address):
                continue
            if not _is_public(address):
                raise ForbiddenAddressError(f"host={host} is not a public address")
            if not is_encrypted:
                raise ForbiddenAddressError(f"host={host} requires https")
        return str(addresses[0])

    def _is_allow_listed(self, host: str, address: IPv4Address | IPv6Address) -> bool:
        return host.lower() in self._allowed_hosts or any(
            address in network for network in self._allowed_networks
        )


def _is_public(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv6Address) and address not in _GLOBAL_UNICAST_IPV6:
        return False
    return (
        address.is_global
        and not address.is_multicast
        and not any(address in network for network in _INTERNAL_NETWORKS)
    )
