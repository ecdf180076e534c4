import { stopOnSignal } from '@cahier/server/operations/shutdown';
import { exitWith } from '@cahier/server/startup-error';
import { startTestApp } from './test-app.ts';

const contentDirectories = process.argv.slice(2);
const content = contentDirectories.length > 0 ? contentDirectories : undefined;
const app = await startTestApp({ content, port: Number(process.env.E2E_PORT ?? 0) }).catch(exitWith);
stopOnSignal(app.stop);
// playwright.config.ts reads the address from this line.
console.log(`Serving the app at ${app.url}`);
