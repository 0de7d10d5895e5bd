import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { eventually } from '../../apps/server/src/testing/client.ts';

export interface Running {
  /** All that it has printed so far, on both streams. */
  output(): string;
  /** Its exit code, or null when a signal ended it. */
  exited: Promise<number | null>;
  /** Waits for a match, and fails if the process ends first. */
  printed(pattern: RegExp): Promise<string>;
  /** Freezes it until the returned function is called. */
  suspend(): () => void;
  end(signal: NodeJS.Signals): Promise<number | null>;
}

export function launch(command: string, args: string[], options: SpawnOptionsWithoutStdio): Running {
  const child = spawn(command, args, options);
  let output = '';
  let hasEnded = false;
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  const exited = once(child, 'close').then(() => {
    hasEnded = true;
    return child.exitCode;
  });

  return {
    output: () => output,
    exited,
    printed: (pattern) =>
      eventually(`${pattern} in the output`, async () => {
        const match = pattern.exec(output)?.[0];
        if (!match && hasEnded) throw new Error(`It ended without printing ${pattern}:\n${output}`);
        return match;
      }),
    suspend() {
      child.kill('SIGSTOP');
      return () => void child.kill('SIGCONT');
    },
    end(signal) {
      child.kill(signal);
      return exited;
    },
  };
}

export const outcomeOf = async ({ exited, output }: Running) => ({ code: await exited, output: output() });
