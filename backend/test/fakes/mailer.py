from topset.mail.gateway import MailDeliveryError


class FakeMailer:
    def __init__(self):
        self.sent_mails = []
        self.rejected_recipients = set()

    async def send_mail(self, mail):
        if mail.recipient in self.rejected_recipients:
            raise MailDeliveryError(f"Recipient {mail.recipient} was rejected")
        self.sent_mails.append(mail)
