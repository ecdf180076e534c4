import { register } from 'tsx/esm/api';

// Worker threads do not inherit tsx's loader, so this plain JavaScript file sets it up for the real worker.
register();

export default (await import('@cahier/server/compiler/worker')).default;
