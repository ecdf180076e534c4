import { List, Row } from '@cahier/mobile/src/ui/list';
import { type ReactNode, useEffect, useState } from 'react';
import { askDevServer } from '../dev-api';

const SHOWN = 3;
const POLL_MS = 2000;

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function MailSection(): ReactNode {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    // With the server out of reach, the last list stays.
    const look = () => void askDevServer<Mail[]>('/mail').then(setMails, () => undefined);
    look();
    const timer = setInterval(look, POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <List title="E-mails, newest first">
      {mails.length === 0 && <Row title="None sent yet" titleColor="soft" />}
      {mails.slice(0, SHOWN).map(({ to, subject, text }, index) => (
        <Row key={index} overline={to} title={subject} subtitle={text.split('\n')[0]} />
      ))}
    </List>
  );
}
