from functools import cache

from pydantic_settings import BaseSettings


class SignUpSettings(BaseSettings):
    sign_up_enabled: bool = True


@cache
def get_sign_up_settings() -> SignUpSettings:
    return SignUpSettings()
