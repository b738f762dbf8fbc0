from sqlmodel.ext.asyncio.session import AsyncSession

from dev.fake_providers import FAKE_TOKENS
from dev.seed.club import SeedClub
from topset.core.settings import Settings
from topset.devices.encryption import encrypt_tokens
from topset.devices.models import DeviceLink, LinkStatus
from topset.wearables.gateway import Provider


def seed_devices(session: AsyncSession, settings: Settings, club: SeedClub) -> None:
    session.add(
        DeviceLink(
            member_id=club.member.id,
            provider=Provider.WITHINGS,
            status=LinkStatus.CONNECTED,
            initial_range_start=club.get_local_time(-90, 7),
            last_sync_at=club.now,
            last_imported_count=2,
            encrypted_tokens=encrypt_tokens(FAKE_TOKENS, settings),
        )
    )
