import type { Mail, Mailer } from '@cahier/server/mail/mailer';

const KEPT_MAILS = 500;

export interface InboxMailer extends Mailer {
  /** Newest first. */
  inbox(to?: string): Mail[];
}

/** Keeps mail in memory instead of sending it. */
export function createInboxMailer(onMail?: (mail: Mail) => void): InboxMailer {
  let mails: Mail[] = [];
  return {
    send(mail) {
      mails = [mail, ...mails].slice(0, KEPT_MAILS);
      onMail?.(mail);
      return Promise.resolve();
    },
    inbox: (to) => mails.filter((mail) => to === undefined || mail.to === to),
  };
}
