import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { generateText, jsonSchema, tool, ToolChoiceViolationError, type LanguageModel } from 'ai';
import { z } from 'zod';
import { ApiError } from '../../http/apiError.ts';
import type { Logger } from '../../log.ts';
import type { ModelSettings } from '../../settings.ts';
import type { ToolCall } from '../calls.ts';
import type { Asked } from './arguments.ts';
import { checkFaithful } from './faithfulness.ts';
import { BadCall, FORMS } from './forms.ts';
import { describeQuestion, INSTRUCTIONS } from './prompt.ts';
import { toCall } from './toCall.ts';

const TIME_LIMIT_MS = 20_000;
const TRIES = 2;
const MOST_CALLS = 3;
const MOST_OUTPUT_TOKENS = 120;

// The library prints warnings to the console, outside our log's filter.
globalThis.AI_SDK_LOG_WARNINGS = false;

/** None has `execute`: the library only carries calls, and no result ever goes back to the model. */
const TOOLS = Object.fromEntries(
  Object.entries(FORMS).map(([name, form]) => {
    const { description, type, properties, required } = z.toJSONSchema(form);
    const schema = { type, properties, required } as Parameters<typeof jsonSchema>[0];
    return [name, tool({ description, inputSchema: jsonSchema(schema) })];
  }),
);

async function requestCalls(model: LanguageModel, prompt: string, abortSignal: AbortSignal) {
  const { toolCalls } = await generateText({
    model,
    system: INSTRUCTIONS,
    prompt,
    tools: TOOLS,
    toolChoice: 'required',
    temperature: 0,
    maxOutputTokens: MOST_OUTPUT_TOKENS,
    maxRetries: 0,
    abortSignal,
  }).catch((error: unknown) => {
    // A required call is only a hint to llama.cpp and Ollama: the model can still answer in text.
    throw ToolChoiceViolationError.isInstance(error) ? new BadCall('Call one tool.') : error;
  });
  return toolCalls;
}

function acceptCalls(proposed: { toolName: string; input: unknown }[], asked: Asked): ToolCall[] {
  const distinct = new Map(proposed.map((call) => [JSON.stringify([call.toolName, call.input]), call]));
  if (distinct.size > MOST_CALLS) throw new BadCall('Call one tool.');
  const calls = [...distinct.values()].map(({ toolName, input }) => toCall(toolName, input, asked));
  checkFaithful(calls, asked);
  return calls;
}

/** The model's reading of a question, or null when it is down or has made two bad calls. */
export async function readWithModel(
  settings: ModelSettings,
  asked: Asked,
  log: Logger,
): Promise<ToolCall[] | null> {
  // Always a provider object: given a model's name alone, the library would call its hosted gateway.
  const model = createOpenAICompatible({ name: 'operator', baseURL: settings.url, apiKey: settings.apiKey })(
    settings.name,
  );
  const deadline = AbortSignal.timeout(settings.timeoutMs ?? TIME_LIMIT_MS);
  let prompt = describeQuestion(asked.question, asked.context.earlier);

  for (let attempt = 0; attempt < TRIES; attempt++) {
    try {
      return acceptCalls(await requestCalls(model, prompt, deadline), asked);
    } catch (error) {
      if (deadline.aborted)
        throw new ApiError(504, 'model_timeout', 'A resposta demorou demais. Tente novamente');
      if (!(error instanceof BadCall)) {
        log.warn({ err: error }, 'The language model did not answer');
        return null;
      }
      prompt += `\nYour first call was refused: ${error.message}`;
    }
  }
  return null;
}
