from kairan.attachments.service import MEGABYTE, TOO_LARGE_MESSAGE
from tests.support.files import PDF


def upload_document(device, size_bytes):
    return device.http.post("/attachments", files={"file": ("menu.pdf", PDF.ljust(size_bytes))})


def test_document_of_20_megabytes_passes_the_proxy(device):
    assert upload_document(device, 20 * MEGABYTE).status_code == 201


def test_proxy_refuses_an_oversized_upload_in_the_error_format(device):
    response = upload_document(device, 22 * MEGABYTE)

    assert (response.status_code, response.json()["message"]) == (413, TOO_LARGE_MESSAGE)


def test_proxy_refuses_an_oversized_body_as_the_server_does(client, device):
    body = {"email": "x" * MEGABYTE}

    response = device.http.post("/auth/code", json=body)

    assert response.status_code == 413
    assert response.json() == client.post("/auth/code", json=body).json
