from cornerflag.gateways.mail import Mail, MailDeliveryError


class FakeMailGateway:
    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.mails: list[Mail] = []
        self.is_available = True

    async def send(self, mail: Mail) -> None:
        if not self.is_available:
            raise MailDeliveryError("FakeMailGateway.is_available is False")
        self.mails.append(mail)

    def list_mails(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.mails if mail.recipient == recipient]
