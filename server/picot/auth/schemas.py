from picot.accounts.schemas import Password, User
from picot.schemas import ApiModel, EmailAddress, NormalizedCode


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeRequestResult(ApiModel):
    resend_after_seconds: int


class CodeCredentials(ApiModel):
    email: EmailAddress
    code: NormalizedCode


class PasswordCredentials(ApiModel):
    email: EmailAddress
    password: Password


class SignInResult(ApiModel):
    token: str
    user: User
