from fastapi import APIRouter

from centroid.members import blocks_router, directory_router, me_router

router = APIRouter()
router.include_router(directory_router.router)
router.include_router(me_router.router)
router.include_router(blocks_router.router)
