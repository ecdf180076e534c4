import { createDeployment, type Deployment } from './deployment.ts';

/** A new deployment for each test, of the build that the global setup made. */
export function useDeployment(): Deployment {
  const deployment = {} as Deployment;
  beforeEach(async () => {
    Object.assign(deployment, await createDeployment(process.env.TEST_SERVER_BUILD));
  });
  afterEach(() => deployment.destroy());
  return deployment;
}
