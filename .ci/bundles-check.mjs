// Fails if a release bundle's source map lists a file that must not ship.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';

const TOOLING = /^(dev|test)\/|node_modules\/react-native-web\//;

const {sources} = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const files = sources.map(source => path.relative('.', source));
const tooling = files.filter(file => TOOLING.test(file));

// Paths of another shape would match nothing, and pass.
assert(files.includes('index.js'), 'The source map does not list index.js');
assert(tooling.length === 0, `The release holds:\n${tooling.join('\n')}`);
