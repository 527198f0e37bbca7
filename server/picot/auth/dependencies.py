from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from picot.auth.sessions import Caller, find_caller
from picot.context import Context
from picot.errors import ApiError, ErrorReason

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_optional_caller(credentials: BearerCredentials, context: Context) -> Caller | None:
    return await find_caller(context, credentials.credentials) if credentials else None


OptionalCaller = Annotated[Caller | None, Depends(get_optional_caller)]


async def require_caller(caller: OptionalCaller) -> Caller:
    if caller is None:
        raise ApiError(ErrorReason.UNAUTHORIZED, "The bearer token is missing, invalid or expired.")
    return caller


CurrentCaller = Annotated[Caller, Depends(require_caller)]
