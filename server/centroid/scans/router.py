from fastapi import APIRouter

from centroid.auth.dependencies import MemberWithProfile
from centroid.dependencies import Context, DatabaseSession
from centroid.scans import service
from centroid.scans.schemas import ScanRequest, ScanResult

router = APIRouter(tags=["scans"])


@router.post("/scan")
async def scan_member(
    body: ScanRequest, scanner: MemberWithProfile, session: DatabaseSession, context: Context
) -> ScanResult:
    return await service.scan_member(session, context, scanner.id, body.qr_token)
