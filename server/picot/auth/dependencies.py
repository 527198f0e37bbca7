from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from picot.accounts.service import AccountDeletedError
from picot.auth.sessions import Caller, authenticate_token, is_account_deleted
from picot.context import Context
from picot.errors import ApiError, ErrorReason

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_optional_caller(credentials: BearerCredentials, context: Context) -> Caller | None:
    return await authenticate_token(context, credentials.credentials) if credentials else None


OptionalCaller = Annotated[Caller | None, Depends(get_optional_caller)]


async def require_caller(caller: OptionalCaller, credentials: BearerCredentials, context: Context) -> Caller:
    if caller is not None:
        return caller
    if credentials and await is_account_deleted(context, credentials.credentials):
        raise AccountDeletedError
    raise ApiError(ErrorReason.UNAUTHORIZED, "The bearer token is missing, invalid or expired.")


CurrentCaller = Annotated[Caller, Depends(require_caller)]
