from typing import Protocol


class JobQueue(Protocol):
    def enqueue_mail_delivery(self) -> None:
        """Ask a worker to send the due mails before its next poll. Must not raise."""
