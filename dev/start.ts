import { migrate } from '@cahier/server/database/migrate';
import { listen } from '@cahier/server/http/listen';
import type { Mail } from '@cahier/server/mail/mailer';
import { stopOnSignal } from '@cahier/server/operations/shutdown';
import { exitWith } from '@cahier/server/startup-error';
import { createAnswerer } from '@cahier/server/tutor/model-settings';
import qrcode from 'qrcode-terminal';
import { startMetro } from './launch/metro.ts';
import { ensurePortIsFree, findLanAddress } from './launch/network.ts';
import { type DevOptions, readOptions } from './launch/options.ts';
import { addDemoAccount, DEMO_ACCOUNTS, DEMO_PASSWORD } from './server/demo-accounts.ts';
import { createDevServer } from './server/dev-server.ts';
import { loadCourse } from './server/load-course.ts';
import { reachOrCreateDatabase } from './server/postgres.ts';

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  | ')}\n`);
}

function printWelcome({ lan, apiPort, appPort }: DevOptions, hostname: string): void {
  console.log(`\nCahier de maths is running: http://${hostname}:${appPort}`);
  console.log('The first page can take a minute, while the app is bundled.\n');
  for (const [role, { email }] of Object.entries(DEMO_ACCOUNTS)) {
    console.log(`  ${role.padEnd(8)} ${email.padEnd(20)} password ${DEMO_PASSWORD}`);
  }
  console.log(`\nThe API is at http://${hostname}:${apiPort}/api. E-mails show here. Ctrl-C stops everything.\n`);
  if (!lan) return;
  const phoneUrl = `exp://${hostname}:${appPort}`;
  console.log(`On a phone on this network, scan this for Expo Go or a development build: ${phoneUrl}`);
  qrcode.generate(phoneUrl, { small: true });
}

async function start(): Promise<void> {
  const options = readOptions();
  const answerer = createAnswerer(process.env);
  const { lan, apiPort, appPort } = options;
  const host = lan ? '0.0.0.0' : 'localhost';
  const hostname = lan ? findLanAddress() : 'localhost';
  await ensurePortIsFree(host, apiPort, 'PORT');
  await ensurePortIsFree(host, appPort, 'APP_PORT');

  const db = await reachOrCreateDatabase(options.databaseName);
  await migrate(db);

  const metro = startMetro({ lan, hostname, port: appPort, apiUrl: `http://${hostname}:${apiPort}` });
  // The server and its workers are in this process, and end with it.
  stopOnSignal(() => metro.stop());

  const { server, services } = createDevServer(db, { onMail: printMail, answerer });
  await loadCourse(services, [options.contentDirectory], options.chapters);
  for (const account of Object.values(DEMO_ACCOUNTS)) await addDemoAccount(services, account);
  await listen(server, host, apiPort);
  await metro.ready();
  printWelcome(options, hostname);
}

await start().catch(exitWith);
