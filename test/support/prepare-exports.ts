import { exportApp, exportDevApp } from './export-app.ts';

// `npm test` runs this beside Jest, whose workers often wait on PostgreSQL. The journeys then reuse both exports.

await exportDevApp();
await exportApp('apps/mobile');
