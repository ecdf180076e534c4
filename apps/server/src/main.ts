import { join } from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import { createReceiptVerifiers } from './billing/store-settings.ts';
import { describeProblem, readCourse } from './catalogue/read-course.ts';
import { systemClock } from './clock.ts';
import { createCompilerPool } from './compiler/compiler-pool.ts';
import { addPrecompiledCache } from './compiler/precompiled.ts';
import { createServer } from './create-server.ts';
import { migrate } from './database/migrate.ts';
import { reachDatabase } from './database/reach-database.ts';
import { listen } from './http/listen.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { scheduleCleanUp } from './operations/clean-up.ts';
import { drain, stopOnSignal } from './operations/shutdown.ts';
import { describeImport, importCourse } from './publishing/import-course.ts';
import type { Services } from './services.ts';
import { readSettings, type Settings, serverSettings } from './settings.ts';
import { exitWith } from './startup-error.ts';
import { createAnswerer } from './tutor/model-settings.ts';

// The production entry point. The build puts worker.js, content/, compiled/ and web/ beside its bundle.

async function createServices(settings: Settings): Promise<Services> {
  const { SMTP_URL, MAIL_FROM } = settings;
  const receipts = createReceiptVerifiers(process.env, systemClock);
  const answerer = createAnswerer(process.env);
  const pool = createCompilerPool(new URL('./worker.js', import.meta.url), { threads: settings.COMPILER_THREADS });
  return {
    db: await reachDatabase(settings.DATABASE_URL),
    clock: systemClock,
    secret: settings.SESSION_SECRET,
    compiler: addPrecompiledCache(pool, join(import.meta.dirname, 'compiled')),
    receipts,
    answerer,
    freeAiCap: settings.AI_FREE_DAILY_CAP,
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer({ url: SMTP_URL, from: MAIL_FROM }) : undefined,
  };
}

function reportFeaturesOff(services: Services, log: FastifyBaseLogger): void {
  if (!services.mailer) log.warn('Sign-up, sign-in by code and password reset are off: SMTP_URL is not set.');
  if (!services.receipts?.apple) log.warn('App Store subscriptions are off: the APPLE_ settings are not set.');
  if (!services.receipts?.google) log.warn('Google Play subscriptions are off: the PLAY_ settings are not set.');
  if (!services.answerer) log.warn('AI help is off: the AI_ settings are not set.');
}

async function importShippedCourse(services: Services, log: FastifyBaseLogger): Promise<void> {
  const course = await readCourse(join(import.meta.dirname, 'content'));
  const report = await importCourse(services, course, (done, total) =>
    log.info(`Imported chapter ${done} of ${total}`),
  );
  for (const problem of report.problems) log.warn(describeProblem(problem));
  log.info(`Course: ${describeImport(report)}`);
}

async function start(): Promise<void> {
  const settings = readSettings(serverSettings, process.env);
  const services = await createServices(settings);
  const server = createServer(services, {
    webRoot: join(import.meta.dirname, 'web'),
    trustProxy: settings.TRUST_PROXY,
    log: { level: settings.LOG_LEVEL },
  });
  reportFeaturesOff(services, server.log);

  await migrate(services.db);
  await importShippedCourse(services, server.log);
  scheduleCleanUp(server, services);
  stopOnSignal(async () => {
    await drain(server);
    await Promise.all([services.compiler.close(), services.db.destroy()]);
  });
  await listen(server, settings.HOST, settings.PORT);
}

await start().catch(exitWith);
