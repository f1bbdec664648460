import re


class ConsoleMailer:
    """Prints each sign-in code and keeps the latest one for each recipient."""

    def __init__(self) -> None:
        self.codes_by_recipient: dict[str, str] = {}

    def send(self, recipient: str, subject: str, body: str) -> None:
        (code,) = re.findall(r"\b\d{6}\b", body)
        self.codes_by_recipient[recipient] = code
        print(f"Sign-in code for {recipient}: {code}", flush=True)
