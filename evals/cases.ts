import { z } from 'zod';
import {
  commonEnvironment,
  modelSettingsOf,
  readEnvironment,
} from '../apps/server/src/commands/environment.ts';
import { startWorld, type World } from '../apps/server/src/testing/world.ts';
import { playStep, type Step } from './steps.ts';

export interface Case {
  id: string;
  cpf: string;
  steps: Step[];
}

async function playCase(world: World, { id, cpf, steps }: Case) {
  const seen: object[] = [];
  try {
    world.bank.reset();
    const member = await world.signUp(cpf);
    for (const step of steps) seen.push(...(await playStep(world, member, step)));
    return { id, seen };
  } catch (error) {
    return { id, seen, error: String(error) };
  }
}

const measuring = z.object({
  /** The model reads every question. */
  MODEL_ALONE: z.stringbool().optional(),
  /** Replaces the 20 s limit, to tell a slow machine from a wrong model. */
  MODEL_TIMEOUT_MS: z.coerce.number().int().positive().optional(),
});

/** MODEL_URL and MODEL_NAME add a model. */
export async function playCases(cases: Case[], print: (output: object) => void): Promise<void> {
  const model = modelSettingsOf(readEnvironment(commonEnvironment));
  const { MODEL_ALONE: alone, MODEL_TIMEOUT_MS: timeoutMs } = readEnvironment(measuring);
  const world = await startWorld({ settings: { model: model && { ...model, alone, timeoutMs } } });
  for (const story of cases) print(await playCase(world, story));
  await world.close();
}
