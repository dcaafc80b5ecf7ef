import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CORE_DIRECTORY = path.join(ROOT_DIRECTORY, 'modules/flute-engine/core');

export const CORE_WASM_PATH = path.join(ROOT_DIRECTORY, 'build/chiff-core.wasm');
const SOURCE_HASH_PATH = `${CORE_WASM_PATH}.sha256`;

const COMPILER_FLAGS = [
  '-std=c++20',
  '-O2',
  '-msimd128',
  '-fno-exceptions',
  '-fno-rtti',
  '-fvisibility=hidden',
  '-mexec-model=reactor',
  '-Wl,--export-dynamic,--export=malloc',
  '-I.',
];

interface FileTree {
  [name: string]: FileTree | string;
}

async function readFileTree(directory: string): Promise<FileTree> {
  const tree: FileTree = {};
  for (const entry of await readdir(directory, { withFileTypes: true })) {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      tree[entry.name] = await readFileTree(entryPath);
    } else if (/\.(cpp|h)$/.test(entry.name)) {
      tree[entry.name] = await readFile(entryPath, 'utf8');
    }
  }
  return tree;
}

function listSourcePaths(tree: FileTree): string[] {
  return Object.entries(tree).flatMap(([name, content]) => {
    if (typeof content !== 'string') {
      return listSourcePaths(content).map((sourcePath) => `${name}/${sourcePath}`);
    }
    return name.endsWith('.cpp') ? [name] : [];
  });
}

async function isBuildCurrent(sourceHash: string): Promise<boolean> {
  const hasBuild = existsSync(CORE_WASM_PATH) && existsSync(SOURCE_HASH_PATH);
  return hasBuild && (await readFile(SOURCE_HASH_PATH, 'utf8')) === sourceHash;
}

/** Compiles the C++ core to `CORE_WASM_PATH`, unless that file matches the sources. */
export async function buildCore(): Promise<void> {
  const tree = await readFileTree(CORE_DIRECTORY);
  const sourceHash = createHash('sha256')
    .update(JSON.stringify([COMPILER_FLAGS, tree]))
    .digest('hex');
  if (await isBuildCurrent(sourceHash)) {
    return;
  }

  // One translation unit parses the standard headers once, which is most of the build time.
  const unitSource = listSourcePaths(tree)
    .map((sourcePath) => `#include "${sourcePath}"`)
    .join('\n');
  const { commands, runLLVM } = await import('@yowasp/clang');
  // A call without arguments only loads the compiler, here without its progress output.
  await runLLVM(undefined, undefined, { fetchProgress: () => {} });
  const outputs = await commands['clang++']([...COMPILER_FLAGS, 'unit.cpp', '-o', 'core.wasm'], {
    ...tree,
    'unit.cpp': unitSource,
  });

  // The rename keeps a concurrent command from loading a partly written module.
  const temporaryPath = `${CORE_WASM_PATH}.${process.pid}`;
  await mkdir(path.dirname(CORE_WASM_PATH), { recursive: true });
  await writeFile(temporaryPath, outputs?.['core.wasm'] as Uint8Array);
  await rename(temporaryPath, CORE_WASM_PATH);
  await writeFile(SOURCE_HASH_PATH, sourceHash);
}
