import re
import unicodedata


def normalize_postal_code(postal_code: str) -> str:
    """Return the form in which codes and prefixes are compared: "D-80 331" becomes "80331"."""
    uppercase_code = unicodedata.normalize("NFKC", postal_code).upper()
    national_code = re.sub(r"^[A-Z]{1,2}-(?=[0-9])", "", uppercase_code)
    return re.sub(r"[^0-9A-Z]", "", national_code)
