// Runs before Jest starts its workers, so that all test files share one bundle.
export { ensureWorkerBundle as default } from '../../../dev/server/source-compiler.ts';
