"""A local SMTP server that prints each message instead of sending it: `python -m dev.mail_receiver`."""

import asyncio
import json
from email import message_from_bytes, policy
from pathlib import Path

import click
from aiosmtpd.smtp import SMTP, Envelope, Session


class PrintingHandler:
    def __init__(self, output_path: Path | None) -> None:
        self.output_path = output_path

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content, policy=policy.default)
        mail = {
            "to": message["To"],
            "subject": message["Subject"],
            "text": message.get_body("plain").get_content(),
        }
        click.echo("To: {to}\nSubject: {subject}\n\n{text}\n".format(**mail))
        if self.output_path:
            with self.output_path.open("a") as output_file:
                output_file.write(json.dumps(mail) + "\n")
        return "250 OK"


async def serve_smtp(port: int, handler: PrintingHandler) -> None:
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port)
    click.echo(f"Receiving mail on 127.0.0.1:{port}")
    await server.serve_forever()


@click.command()
@click.option("--port", type=int, envvar="MAIL_PORT", required=True)
@click.option(
    "--output-path", type=click.Path(path_type=Path), help="Also append each message as a JSON line."
)
def run_receiver(port: int, output_path: Path | None) -> None:
    asyncio.run(serve_smtp(port, PrintingHandler(output_path)))


if __name__ == "__main__":
    run_receiver()
