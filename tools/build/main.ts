import { cp, rm } from 'node:fs/promises';
import { constants } from 'node:zlib';
import { bundleCourse } from './bundle-course.ts';
import { bundleServer } from './bundle-server.ts';
import { exportWeb } from './export-web.ts';

const WEB_EXPORT = 'apps/mobile/dist';

await rm('dist', { recursive: true, force: true });

console.log('Bundling the server…');
await bundleServer('dist');

console.log('Compiling the course…');
const { itemCount, compiledCount } = await bundleCourse('content', 'dist');
console.log(`${compiledCount} of ${itemCount} items passed their checks.`);

console.log('Exporting the web app…');
await exportWeb('apps/mobile', WEB_EXPORT, { brotliQuality: constants.BROTLI_MAX_QUALITY });
await cp(WEB_EXPORT, 'dist/web', { recursive: true });
await rm(WEB_EXPORT, { recursive: true });

console.log('Built dist/. `npm start` runs it: docs/deployment.md lists its settings.');
