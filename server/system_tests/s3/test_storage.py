from random import Random

import pytest

from system_tests.support.deployment import ApiProcess
from system_tests.support.services import MinioServer
from tests.files.factories import build_image


@pytest.fixture(scope="module")
def processes(tmp_path_factory):
    directory = tmp_path_factory.mktemp("s3")
    minio = MinioServer(directory)
    processes = [minio, ApiProcess(directory, minio.settings), ApiProcess(directory, minio.settings)]
    yield processes
    for process in processes:
        process.kill()


@pytest.fixture
async def minio(processes):
    await processes[0].start()
    return processes[0]


@pytest.fixture
async def apis(processes, minio):
    for api in processes[1:]:
        await api.start()
    return processes[1:]


async def send_upload(api, member, content, name="minutes.txt", mime="text/plain"):
    return await api.send_request(member, "POST", "/files", files={"file": (name, content, mime)})


@pytest.mark.parametrize("byte_count", [10, 12 * 1024 * 1024], ids=["one part", "multipart"])
async def test_upload_is_served_by_another_process(apis, workspace, byte_count):
    content = Random(0).randbytes(byte_count)
    file = (await send_upload(apis[0], workspace.member, content)).json()

    response = await apis[1].send_request(workspace.member, "GET", f"/files/{file['fileKey']}")

    assert response.content == content


async def test_upload_goes_to_the_bucket(apis, minio, workspace):
    file = (await send_upload(apis[0], workspace.member, b"Minutes")).json()

    assert (minio.bucket_directory / workspace.id / file["fileKey"]).exists()


async def test_thumbnail_is_served_by_another_process(apis, workspace):
    file = (await send_upload(apis[0], workspace.member, build_image(), "photo.jpg", "image/jpeg")).json()

    response = await apis[1].send_request(workspace.member, "GET", f"/files/{file['fileKey']}/thumbnail")

    assert (response.status_code, response.headers["content-type"].split("/")[0]) == (200, "image")


async def test_health_is_ok_with_the_bucket(apis):
    response = await apis[0].send_request(None, "GET", "/health")

    assert response.json()["status"] == "ok"


@pytest.mark.parametrize(
    "wrong_setting", [{"S3_BUCKET": "missing"}, {"S3_SECRET_ACCESS_KEY": "wrong"}], ids=str
)
async def test_health_reports_a_wrong_bucket_setting(minio, start_process, tmp_path, wrong_setting):
    api = await start_process(ApiProcess(tmp_path, minio.settings | wrong_setting))

    response = await api.send_request(None, "GET", "/health")

    assert response.json()["storage"] is False


async def test_upload_gets_503_while_the_store_is_down(apis, minio, workspace):
    minio.kill()

    response = await send_upload(apis[0], workspace.member, b"Minutes")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_download_works_after_the_store_restarts(apis, minio, workspace):
    file = (await send_upload(apis[0], workspace.member, b"Minutes")).json()
    minio.kill()
    await minio.start()

    response = await apis[0].send_request(workspace.member, "GET", f"/files/{file['fileKey']}")

    assert response.content == b"Minutes"
