import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ModelSettings } from '../../apps/server/src/settings.ts';

type Step = 'hang' | { tool: string; input: object };

export interface ScriptedModel {
  settings: ModelSettings;
  /** What the next requests get, in order. With nothing left, the model is down. */
  script: Step[];
  close(): void;
}

/** An OpenAI-compatible server. */
export async function startScriptedModel(): Promise<ScriptedModel> {
  const script: Step[] = [];
  const server = createServer((_request, response) => {
    const step = script.shift();
    if (step === 'hang') return;
    if (!step) return void response.writeHead(503).end();
    const call = { name: step.tool, arguments: JSON.stringify(step.input) };
    const message = {
      role: 'assistant',
      tool_calls: [{ id: randomUUID(), type: 'function', function: call }],
    };
    response
      .writeHead(200, { 'content-type': 'application/json' })
      .end(JSON.stringify({ choices: [{ index: 0, finish_reason: 'tool_calls', message }] }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    script,
    settings: { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`, name: 'scripted' },
    close: () => server.close().closeAllConnections(),
  };
}
