import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Spawns `command` and records its output. `exit` resolves with the exit code. */
export const spawnProcess = async (command, args, options) => {
  const child = spawn(command, args, options);
  await once(child, 'spawn').catch(cause => {
    throw new Error(`Cannot run ${command}; it must be on PATH`, { cause });
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
    });
  }

  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').then(([exitCode]) => {
    process.off('exit', killChild);
    return exitCode;
  });
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  return {
    pid: child.pid,
    exit,
    isRunning,
    readOutput: () => output,

    assertRunning() {
      if (!isRunning()) {
        throw new Error(`${command} exited:\n${output.slice(-4000)}`);
      }
    },

    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exit;
    },
  };
};
