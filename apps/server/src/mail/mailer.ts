export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Settles once a mail server has taken or refused the message. */
  send(mail: Mail): Promise<void>;
}
