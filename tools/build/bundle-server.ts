import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type BuildOptions, build } from 'esbuild';
import serverPackage from '../../apps/server/package.json' with { type: 'json' };
import rootPackage from '../../package.json' with { type: 'json' };

/** Two are native code, and Piscina starts threads from its own files. All the rest is bundled, as it was locked. */
const INSTALLED = ['@node-rs/argon2', 'piscina', 'sharp'] as const;

export const WORKER_ENTRY_POINT = 'apps/server/src/compiler/worker.ts';

export const SERVER_BUILD_OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // V8 keeps a script's source in memory, in each thread that loads it.
  minifyWhitespace: true,
  legalComments: 'linked',
  external: [...INSTALLED],
  // CommonJS libraries still `require` Node's own modules.
  banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  sourcemap: true,
  sourcesContent: false,
};

/** Writes the server, its worker, the operator's command, and the package.json that runs them. */
export async function bundleServer(output: string): Promise<void> {
  await build({
    ...SERVER_BUILD_OPTIONS,
    entryPoints: {
      server: 'apps/server/src/main.ts',
      worker: WORKER_ENTRY_POINT,
      operator: 'apps/server/src/operator.ts',
    },
    outdir: output,
  });

  const manifest = {
    name: rootPackage.name,
    private: true,
    type: 'module',
    engines: rootPackage.engines,
    scripts: { start: rootPackage.scripts.start.replace('dist/', ''), operator: 'node operator.js' },
    dependencies: Object.fromEntries(INSTALLED.map((name) => [name, serverPackage.dependencies[name]])),
  };
  await writeFile(join(output, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}
