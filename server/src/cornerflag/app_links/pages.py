"""The files by which iOS and Android verify that invite links may open the app."""

from fastapi import APIRouter

from cornerflag.runtime import CurrentRuntime

APPLICATION_ID = "app.cornerflag"

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_ios_association(runtime: CurrentRuntime) -> dict[str, object]:
    app_id = f"{runtime.settings.apple_team_id}.{APPLICATION_ID}"
    return {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/join/*"}]}]}}


@router.get("/assetlinks.json")
async def get_android_association(runtime: CurrentRuntime) -> list[dict[str, object]]:
    fingerprints = [runtime.settings.android_certificate_fingerprint]
    target = {"namespace": "android_app", "package_name": APPLICATION_ID, "sha256_cert_fingerprints": fingerprints}
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
