// A worker thread does not inherit the hooks that load TypeScript.
import { register } from 'tsx/esm/api';

register();

export default (await import('./find-faults.ts')).default;
