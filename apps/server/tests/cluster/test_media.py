import shutil
import subprocess
from contextlib import contextmanager

from dev.databases import create_database_if_missing
from tests.cluster.support.cluster import wait_until_healthy
from tests.cluster.support.processes import reserve_port
from tests.cluster.support.services import create_gunicorn, find_postgresql_program
from tests.support.factories import build_post_request
from tests.support.files import PDF


def upload_document(device):
    return device.http.post("/attachments", files={"file": ("menu.pdf", PDF)})


@contextmanager
def make_unwritable(directory):
    """Put a regular file in the place of `directory`, because root ignores permission bits."""
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    try:
        yield
    finally:
        directory.unlink()
        moved_directory.rename(directory)


def restore_backup(cluster, directory):
    """Copy the database and the media directory, and return the environment of the copy."""
    dump_path = directory / "kairan.dump"
    database_url = f"{cluster.postgresql_url}/restored"
    pg_dump, pg_restore = map(find_postgresql_program, ["pg_dump", "pg_restore"])
    subprocess.check_call([pg_dump, "--format=custom", "--file", dump_path, cluster.database_url])
    media_directory = shutil.copytree(cluster.media_directory, directory / "media")
    create_database_if_missing(database_url)
    subprocess.check_call([pg_restore, "--no-owner", "--dbname", database_url, dump_path])
    return {**cluster.environment, "DATABASE_URL": database_url, "MEDIA_DIRECTORY": media_directory}


def test_unwritable_media_directory_refuses_only_uploads(cluster, traffic, devices):
    original_paths = set(cluster.media_directory.rglob("*"))

    with make_unwritable(cluster.media_directory):
        response = upload_document(devices[0])
        traffic.wait_for_rounds(3)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert set(cluster.media_directory.rglob("*")) == original_paths
    assert upload_document(devices[0]).status_code == 201
    traffic.assert_recovery()


def test_restored_backup_serves_the_same_posts_and_files(cluster, device, store, tmp_path):
    attachment_id = upload_document(device).json()["id"]
    post = device.post_json("/posts", build_post_request(store, attachmentIds=[attachment_id]))

    environment = restore_backup(cluster, tmp_path)

    with reserve_port() as port, create_gunicorn(tmp_path, port, environment, worker_count=1):
        device.http.base_url = f"http://127.0.0.1:{port}"
        wait_until_healthy(device.http)
        assert device.list_items(f"/groups/{store.id}/posts") == [post]
        assert device.http.get(f"/attachments/{attachment_id}").content == PDF
