// Bundles a TypeScript script and runs it: Node 20 cannot run TypeScript, and
// loaders that can need WebAssembly, which `node --jitless` lacks.
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {build} from 'rolldown';

const [entry] = process.argv.splice(2, 1);
const file = path.resolve('build', entry.replace(/\.ts$/, '.mjs'));

await build({
  input: entry,
  platform: 'node',
  external: id => id !== entry && !id.startsWith('.') && !path.isAbsolute(id),
  output: {file, codeSplitting: false},
});
process.argv[1] = file;
await import(pathToFileURL(file));
