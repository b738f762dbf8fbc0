from topset.mail.gateway import Mail


class ConsoleMailer:
    """Prints each mail, with its link and code, instead of sending it."""

    async def send_mail(self, mail: Mail) -> None:
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}\n", flush=True)
