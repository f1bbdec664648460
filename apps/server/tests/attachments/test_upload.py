import errno
from io import BytesIO
from urllib.parse import quote

import pytest
from sqlalchemy import select

from kairan.attachments import storage
from kairan.attachments.errors import StorageUnavailableError
from kairan.attachments.models import Attachment
from kairan.attachments.service import save_attachment
from kairan.core.database import db
from kairan.core.settings import get_settings
from tests.support.clients import build_auth_headers
from tests.support.files import PDF, build_image, build_ole, build_zip, download_file, upload_file

MEGABYTE = 1024 * 1024


@pytest.fixture
def media_directory(tmp_path, monkeypatch):
    monkeypatch.setattr(get_settings(), "media_directory", tmp_path / "media")
    return tmp_path / "media"


def list_stored_files(media_directory):
    return list(media_directory.glob("*/*"))


def post_multipart_body(client, user, body):
    return client.post(
        "/attachments",
        input_stream=body,
        content_type="multipart/form-data; boundary=x",
        headers=build_auth_headers(user),
    )


def test_upload_returns_the_attachment(client, employee):
    response = upload_file(client, employee)

    assert response.status_code == 201
    assert response.json == {
        "id": response.json["id"],
        "ownerId": str(employee.id),
        "kind": "document",
        "mime": "application/pdf",
        "sizeBytes": len(PDF),
        "storageKey": db.session.scalar(select(Attachment.storage_key)),
        "fileName": "menu.pdf",
        "width": None,
        "height": None,
    }


def test_japanese_name_survives_download(client, employee):
    attachment = upload_file(client, employee, file_name="勤務表.pdf").json

    response = download_file(client, employee, attachment["id"])

    assert attachment["fileName"] == "勤務表.pdf"
    assert response.headers["Content-Disposition"].endswith(f"UTF-8''{quote('勤務表.pdf')}")


def test_files_with_the_same_name_keep_their_own_bytes(client, employee):
    contents = [PDF + b"first", PDF + b"second"]
    attachment_ids = [upload_file(client, employee, content).json["id"] for content in contents]

    downloads = [download_file(client, employee, attachment_id) for attachment_id in attachment_ids]

    assert [download.data for download in downloads] == contents


@pytest.mark.parametrize(
    ("build_container", "entry_name", "expected_name"),
    [
        (build_zip, "word/document.xml", "stock.docx"),
        (build_zip, "xl/workbook.xml", "stock.xlsx"),
        (build_zip, "ppt/presentation.xml", "stock.pptx"),
        (build_ole, "WordDocument", "stock.doc"),
        (build_ole, "Workbook", "stock.xls"),
        (build_ole, "PowerPoint Document", "stock.ppt"),
    ],
)
def test_office_file_sent_as_octet_stream_is_identified(
    client, employee, build_container, entry_name, expected_name
):
    response = upload_file(client, employee, build_container(entry_name), "stock")

    assert response.json["fileName"] == expected_name


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_zip("menu.pdf"), id="zip"),
        pytest.param(build_zip("Workbook"), id="zip with the entry name of an OLE file"),
        pytest.param(build_zip("xl/workbook.xml")[:40], id="truncated zip"),
        pytest.param(build_ole("Mail"), id="other OLE file"),
        pytest.param(b"<html>%PDF-1.4</html>", id="html"),
        pytest.param(b'<svg xmlns="http://www.w3.org/2000/svg"/>', id="svg"),
        pytest.param(build_image("TIFF"), id="tiff"),
        pytest.param(b"", id="empty"),
    ],
)
def test_other_content_named_pdf_is_refused(client, employee, content):
    response = upload_file(client, employee, content, "menu.pdf")

    assert (response.status_code, response.json["message"]) == (415, "File type not supported")


def test_refusal_of_protected_office_file_names_the_password(client, employee):
    response = upload_file(client, employee, build_ole("EncryptedPackage"), "pay.xlsx")

    assert "password" in response.json["message"]


@pytest.mark.parametrize(
    ("content", "size_bytes", "expected_status"),
    [
        pytest.param(PDF, 20 * MEGABYTE, 201, id="document at the limit"),
        pytest.param(PDF, 20 * MEGABYTE + 1, 413, id="document over the limit"),
        pytest.param(build_image(), 10 * MEGABYTE, 201, id="image at the limit"),
        pytest.param(build_image(), 10 * MEGABYTE + 1, 413, id="image over the limit"),
    ],
)
def test_size_limit_applies_to_the_original(client, employee, content, size_bytes, expected_status):
    response = upload_file(client, employee, content.ljust(size_bytes))

    assert response.status_code == expected_status


def test_oversized_body_is_refused_without_being_read(client, employee):
    body = BytesIO(bytes(30 * MEGABYTE))

    response = post_multipart_body(client, employee, body)

    assert (response.status_code, body.tell()) == (413, 0)
    assert "10 MB" in response.json["message"]


def test_no_transaction_is_open_while_the_body_is_read(client, employee):
    transaction_states = set()

    class RecordingStream(BytesIO):
        def readinto(self, buffer):
            transaction_states.add(db.session().in_transaction())
            return super().readinto(buffer)

    post_multipart_body(client, employee, RecordingStream(b"--x--"))

    assert transaction_states == {False}


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [
        ("MENU.PDF", "MENU.PDF"),
        ("  menu.pdf\r\n", "menu.pdf"),
        ("\ufeffmenu.pdf\u3000", "menu.pdf"),
        ("menu", "menu.pdf"),
        ("menu.", "menu.pdf"),
        ("menu.xlsx", "menu.pdf"),
        ("menu v1.2", "menu v1.2.pdf"),
        ("1.50", "1.50.pdf"),
        ('"100%"; menu.pdf', '"100%"; menu.pdf'),
        ("レシ\u3099.pdf", "レジ.pdf"),
        ("C:\\Users\\Ren\\menu.pdf", "menu.pdf"),
        ("../../menu.pdf", "menu.pdf"),
        ("Shifts 1/9.pdf", "Shifts 1-9.pdf"),
        ("me\x00nu\u202e.pdf", "menu.pdf"),
        ("..", "File.pdf"),
    ],
)
def test_file_name_is_normalized(client, employee, sent_name, expected_name):
    assert upload_file(client, employee, PDF, sent_name).json["fileName"] == expected_name


@pytest.mark.parametrize(("length", "expected_status"), [(255, 201), (256, 422)])
def test_file_name_length_limit(client, employee, length, expected_status):
    response = upload_file(client, employee, PDF, ".pdf".rjust(length, "🍙"))

    assert response.status_code == expected_status


def test_file_name_defaults_to_that_of_the_part(client, employee):
    data = {"file": (BytesIO(PDF), "勤務表.pdf")}

    response = client.post("/attachments", data=data, headers=build_auth_headers(employee))

    assert response.json["fileName"] == "勤務表.pdf"


@pytest.mark.parametrize("data", [{}, {"file": "text"}])
def test_request_without_a_file_is_refused(client, employee, data):
    response = client.post("/attachments", data=data, headers=build_auth_headers(employee))

    assert (response.status_code, response.json["field"]) == (422, "file")


@pytest.mark.usefixtures("frozen_clock")
def test_upload_rate_is_limited_to_60_a_minute(client, employee):
    statuses = [upload_file(client, employee).status_code for _ in range(61)]

    assert statuses == [201] * 60 + [429]


def test_file_is_encrypted_on_disk(client, employee, media_directory):
    upload_file(client, employee)

    [path] = list_stored_files(media_directory)
    assert b"%PDF" not in path.read_bytes()


def test_unwritable_media_directory_gives_a_clear_error(client, employee, media_directory):
    media_directory.write_text("A file in place of the directory")

    response = upload_file(client, employee)

    assert (response.status_code, response.json["code"]) == (503, "storage_unavailable")
    assert db.session.scalar(select(Attachment)) is None


def test_interrupted_write_leaves_no_file(media_directory):
    class FailingStream(BytesIO):
        def read(self, size):
            raise OSError(errno.ENOSPC, "No space left on device")

    attachment = Attachment(storage_key=storage.generate_storage_key())

    with pytest.raises(StorageUnavailableError):
        save_attachment(attachment, BytesIO(PDF), thumbnail=FailingStream())

    assert list_stored_files(media_directory) == []
