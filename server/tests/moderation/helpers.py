async def post_report(client, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"}
    return await client.post("/reports", json=body | fields)


async def create_report(client, target_type, target_id):
    return (await post_report(client, target_type, target_id)).raise_for_status().json()["id"]


async def list_reports(organizer_client):
    return (await organizer_client.get("/organizer/reports")).json()["items"]


async def list_audit_entries(organizer_client):
    return (await organizer_client.get("/organizer/audit-log")).json()["items"]


async def suspend_member(organizer_client, member):
    return await organizer_client.put(f"/organizer/suspensions/{member.id}")


async def reinstate_member(organizer_client, member):
    return await organizer_client.delete(f"/organizer/suspensions/{member.id}")
