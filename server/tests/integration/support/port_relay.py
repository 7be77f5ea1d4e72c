"""`port_relay.py LISTEN CONNECT`: relays connections. Each is HOST:PORT or a Unix socket's path."""

import contextlib
import socket
import sys
import threading


def parse_address(text):
    if text.startswith("/"):
        return socket.AF_UNIX, text
    host, _, port = text.rpartition(":")
    return socket.AF_INET, (host, int(port))


def copy_stream(source, destination):
    with contextlib.suppress(OSError):
        if destination.family == socket.AF_INET:
            destination.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        while data := source.recv(65536):
            destination.sendall(data)
    with contextlib.suppress(OSError):
        destination.shutdown(socket.SHUT_RDWR)


def relay_connection(client, family, address):
    with client, socket.socket(family) as server, contextlib.suppress(OSError):
        server.connect(address)
        threading.Thread(target=copy_stream, args=(server, client), daemon=True).start()
        copy_stream(client, server)


def run_relay(listen_text, connect_text):
    family, address = parse_address(listen_text)
    listener = socket.create_server(address, family=family)
    print("listening", flush=True)
    while True:
        arguments = (listener.accept()[0], *parse_address(connect_text))
        threading.Thread(target=relay_connection, args=arguments, daemon=True).start()


if __name__ == "__main__":
    run_relay(*sys.argv[1:])
