// Makes one script for the VM of hermes-engine-cli, which is older than the
// Hermes in React Native and has neither modules nor classes.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {transformAsync} from '@babel/core';
import {build} from 'rolldown';

const [input, file] = process.argv.slice(2);

const {output} = await build({input, write: false, output: {format: 'iife'}});
const lowered = await transformAsync(output[0].code, {
  configFile: false,
  compact: false,
  presets: ['@babel/preset-env'],
});

mkdirSync(path.dirname(file), {recursive: true});
writeFileSync(file, lowered!.code!);
