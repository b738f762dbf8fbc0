import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, InvalidToken
from pydantic import TypeAdapter

from topset.core.settings import Settings
from topset.wearables.errors import GrantRejectedError
from topset.wearables.gateway import ProviderTokens

TOKENS_TYPE = TypeAdapter(ProviderTokens)
KEY_DERIVATION_LABEL = b"topset.devices.tokens"


def create_cipher(settings: Settings) -> Fernet:
    key = hmac.digest(settings.secret_key.get_secret_value().encode(), KEY_DERIVATION_LABEL, "sha256")
    return Fernet(urlsafe_b64encode(key))


def encrypt_tokens(tokens: ProviderTokens, settings: Settings) -> str:
    return create_cipher(settings).encrypt(TOKENS_TYPE.dump_json(tokens)).decode()


def decrypt_tokens(encrypted_tokens: str | None, settings: Settings) -> ProviderTokens:
    try:
        return TOKENS_TYPE.validate_json(create_cipher(settings).decrypt(encrypted_tokens or ""))
    except InvalidToken as error:
        raise GrantRejectedError("Stored tokens cannot be decrypted with the current SECRET_KEY") from error
