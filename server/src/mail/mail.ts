export interface MailBody {
  text: string;
  html: string;
}

export interface Mail extends MailBody {
  to: string;
  replyTo?: { name: string; address: string };
  subject: string;
}
