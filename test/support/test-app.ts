import { existsSync } from 'node:fs';
import { createDevServer } from '../../dev/server/dev-server.ts';
import { loadCourse } from '../../dev/server/load-course.ts';
import { createScratchDatabase } from '../../dev/server/postgres.ts';
import { exportDevApp } from './export-app.ts';

/** The fixtures, and the few shipped chapters that journeys open. The content check covers the others. */
const JOURNEY_CONTENT = ['test/content', 'content/seconde/2-vec', 'content/premiere/1-deriv', 'content/terminale/t-ln'];

/** The exported dev app and the dev server at one address, on a throw-away database. */
export async function startTestApp({ content = JOURNEY_CONTENT.filter(existsSync), port = 0 } = {}) {
  const webRoot = await exportDevApp();
  const { db, drop } = await createScratchDatabase();
  const { server, services } = createDevServer(db, { webRoot });
  const stop = async () => {
    server.server.closeAllConnections();
    await server.close();
    await drop();
  };

  try {
    await loadCourse(services, content);
    return { url: await server.listen({ host: '127.0.0.1', port }), webRoot, services, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
