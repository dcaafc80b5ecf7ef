// Builds what the browser loads beside the bundle, then serves the dev entry. Arguments go to Expo.
import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { buildCore, CORE_WASM_PATH, ROOT_DIRECTORY } from '../core/buildCore';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const PUBLIC_DIRECTORY = path.join(DEV_DIRECTORY, 'public');

async function buildPublicFiles(): Promise<void> {
  console.log('Building the core to WebAssembly…');
  await buildCore();
  await build({
    entryPoints: [path.join(DEV_DIRECTORY, 'audio/coreProcessor.ts')],
    outdir: PUBLIC_DIRECTORY,
    bundle: true,
  });
  await copyFile(CORE_WASM_PATH, path.join(PUBLIC_DIRECTORY, 'core.wasm'));
  await copyFile(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(PUBLIC_DIRECTORY, 'canvaskit.wasm'),
  );
}

function startServer(): void {
  const expoArguments = ['start', DEV_DIRECTORY, '--web', ...process.argv.slice(2)];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
  });
  server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => server.kill());
}

void buildPublicFiles().then(startServer);
