from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_HOST, find_free_port


class SmtpServer:
    """A restartable SMTP server on loopback that records the messages it accepts."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.data_reply = "250 OK"
        self.quit_reply = "221 Bye"
        self._controller = None

    def start(self):
        self._controller = Controller(self, LOOPBACK_HOST, self.port, ready_timeout=60)
        self._controller.start()

    def stop(self):
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.data_reply

    async def handle_QUIT(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        return self.quit_reply
