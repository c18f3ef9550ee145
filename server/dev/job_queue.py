import threading
from collections.abc import Callable

from raumfolio_server.logs import log_job_error


class InProcessJobQueue:
    """Replaces Redis, the worker and the scheduler with one background thread."""

    def __init__(self, send_due_mails: Callable[[], None], poll_interval_seconds: float) -> None:
        self._send_due_mails = send_due_mails
        self._poll_interval_seconds = poll_interval_seconds
        self._has_job = threading.Event()
        threading.Thread(target=self._run_jobs, daemon=True).start()

    def enqueue_mail_delivery(self) -> None:
        self._has_job.set()

    def _run_jobs(self) -> None:
        while True:
            self._has_job.wait(timeout=self._poll_interval_seconds)
            self._has_job.clear()
            with log_job_error("send_due_mails"):
                self._send_due_mails()
