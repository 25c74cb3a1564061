import {fromCaller} from './caller';
import {readCommand, replayFile} from './command';
import {isJitless, rerunJitless} from './jitless';

// Never process.exit(), which would cut off output that a pipe has yet to take.
const fail = (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
};

// A reader such as `head` may close the pipe once it has enough.
process.stdout.on('error', error => error.code === 'EPIPE' || fail(error));

try {
  const {file, output, jitless} = readCommand(process.argv.slice(2));
  if (jitless && !isJitless) {
    rerunJitless();
  } else {
    process.stdout.write(replayFile(fromCaller(file), output));
  }
} catch (error) {
  fail(error);
}
