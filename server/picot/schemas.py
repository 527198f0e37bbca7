"""Base class and shared field types of the request and response bodies."""

import re
import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Uses snake_case attributes in Python and camelCase keys in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("must not contain the NUL character")
    return text


# PostgreSQL stores neither NUL nor lone surrogates. Pydantic rejects the latter in any string that has a
# length constraint, so every text field needs both a length constraint and this validator.
WithoutNul = AfterValidator(reject_nul)


def normalize_email(text: str) -> str:
    # `test_environment` only admits the reserved `.test` domain, which staging deployments use.
    address = validate_email(
        text.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
    )
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]


def normalize_code(text: str) -> str:
    """Uppercases a typed or pasted code, and removes separators and invisible characters."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text)).upper()


NormalizedCode = Annotated[str, Field(min_length=1, max_length=64), AfterValidator(normalize_code)]
