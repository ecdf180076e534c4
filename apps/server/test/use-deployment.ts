import { rm } from 'node:fs/promises';
import { BUILD_TIMEOUT_MS, buildTestServer, createDeployment, type Deployment } from './deployment.ts';

/** One build for the file, and a new deployment of it for each test. */
export function useDeployment(): Deployment {
  const deployment = {} as Deployment;
  let buildDirectory: string;
  beforeAll(async () => {
    buildDirectory = await buildTestServer();
  }, BUILD_TIMEOUT_MS);
  beforeEach(async () => {
    Object.assign(deployment, await createDeployment(buildDirectory));
  });
  afterEach(() => deployment.destroy());
  afterAll(() => rm(buildDirectory, { recursive: true }));
  return deployment;
}
