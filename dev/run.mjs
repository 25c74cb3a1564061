// Bundles a TypeScript script and runs it: Node 20 cannot run TypeScript, and
// loaders that can need WebAssembly, which `node --jitless` lacks.
import {renameSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {build} from 'rolldown';

const [entry] = process.argv.splice(2, 1);
const file = path.resolve('build', entry.replace(/\.[jt]s$/, '.mjs'));
// Runs side by side must not load each other's half-written bundle.
const draft = `${file}.${process.pid}`;

await build({
  input: entry,
  platform: 'node',
  external: id => id !== entry && !id.startsWith('.') && !path.isAbsolute(id),
  output: {file: draft, codeSplitting: false},
});
renameSync(draft, file);
process.argv[1] = file;
await import(pathToFileURL(file));
