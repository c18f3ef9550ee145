from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Barrier
from uuid import uuid4

from PIL import Image
from sqlalchemy import select

from raumfolio_server.companies.models import Company
from raumfolio_server.inquiries.models import Inquiry

DEVICE_ID = "6f1d0c52-7a3e-4b19-9c84-2d5e8f60a7b3"


class FailingMailSender:
    def send_message(self, message):
        raise ConnectionError(f"Rejected {message.recipient}: {message.text_body}")


def create_company(session_factory, **overrides):
    values = {
        "id": uuid4(),
        "name": "Isarquell Sanitär",
        "email": f"{uuid4().hex}@example.com",
        "language": "en",
        "trades": ["plumbing"],
        "service_area": "Munich",
        "postal_code_prefixes": ["80"],
        **overrides,
    }
    with session_factory.begin() as session:
        session.add(Company(**values))
    return str(values["id"])


def build_inquiry_body(**overrides):
    return {
        "id": str(uuid4()),
        "tradeCategory": "plumbing",
        "description": "A pipe in the cellar has burst and is leaking.",
        "urgency": "urgent",
        "preferredDates": ["2027-01-19"],
        "contactName": "Marlene Vogt",
        "contactPhone": "+49 (0)89 / 123-456",
        "siteAddress": "Seestraße 12, München",
        "postalCode": "80331",
        "photoCount": 0,
        **overrides,
    }


def build_crash_body(**overrides):
    return {
        "errorType": "TypeError",
        "stackFrames": ["renderPlan (main.jsbundle:1:5321)"],
        "appVersion": "1.0.0",
        "systemVersion": "ios 18.2",
        **overrides,
    }


def post_inquiry(client, **overrides):
    return client.post("/inquiries", json=build_inquiry_body(**overrides))


def submit_inquiry(client, **overrides):
    return post_inquiry(client, **overrides).raise_for_status().json()["remoteId"]


def get_inquiry(client, remote_id):
    return client.get(f"/inquiries/{remote_id}").raise_for_status().json()


def encode_image(image_format="JPEG", size=(40, 30), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, remote_id, photo_key="photo-1", content=None):
    return client.post(
        f"/inquiries/{remote_id}/photos",
        data={"photoKey": photo_key},
        files={"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")},
    )


def list_photo_files(settings):
    return list(settings.photo_directory.rglob("*.jpg"))


def get_reply_path(session_factory, remote_id):
    with session_factory() as session:
        return f"/reply/{session.get_one(Inquiry, remote_id).reply_token}"


def list_rows(session_factory, model):
    with session_factory() as session:
        return session.scalars(select(model)).all()


def get_invalid_fields(response):
    assert response.status_code == 422
    return [error["field"] for error in response.json()["fieldErrors"]]


def run_concurrently(task, count):
    """Start task(index) in count threads at the same moment, and return the results."""
    barrier = Barrier(count)

    def run_task(index):
        barrier.wait()
        return task(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_task, range(count)))
