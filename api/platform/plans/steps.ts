import type { Tx } from '../database/types';

/** Keeps the reading and parsing of one stored step to a few milliseconds. */
const STEP_CHARACTERS = 400_000;

/** One kind of long work. Its items and context are stored as JSON until they have been applied. */
export interface Task<Item, Context> {
  kind: string;
  /** So few items that they are quick at their worst. Slices start at this size, and grow while they stay short. */
  smallestSlice: number;
  /** Runs exactly once for each item. An `ApiError` leaves out the items that cause it, and the rest go on. */
  apply(tx: Tx, items: Item[], context: Context): Promise<unknown>;
}

export interface Step<Item = unknown, Context = unknown> {
  task: Task<Item, Context>;
  items: Item[];
  context: Context;
}

const tasks = new Map<string, Task<unknown, unknown>>();

/** Returns the maker of the task's steps. Call it at the top of a module, so that a job can find the task by its kind. */
export function defineTask<Item, Context>(task: Task<Item, Context>): (items: Item[], context: Context) => Step {
  tasks.set(task.kind, task);
  return (items, context) => ({ task, items, context });
}

/** The steps as JSON, with a large one cut into several. */
function* encodeSteps(steps: Step[]): Generator<string> {
  for (const { task, items, context } of steps) {
    const opening = JSON.stringify({ kind: task.kind, context }).slice(0, -1);
    let texts: string[] = [];
    let length = 0;
    for (const [index, item] of items.entries()) {
      const text = JSON.stringify(item);
      texts.push(text);
      length += text.length;
      if (length < STEP_CHARACTERS && index < items.length - 1) continue;
      yield `${opening},"items":[${texts.join()}]}`;
      texts = [];
      length = 0;
    }
  }
}

export interface EncodedPlan {
  /** It is no more than one slice. */
  isTiny: boolean;
  steps: Iterable<string>;
}

export function encodePlan(steps: Step[]): EncodedPlan {
  return { isTiny: steps.every(({ task, items }) => items.length <= task.smallestSlice), steps: encodeSteps(steps) };
}

export function decodeStep(text: string): Step {
  const { kind, items, context } = JSON.parse(text) as Omit<Step, 'task'> & { kind: string };
  const task = tasks.get(kind);
  if (!task) throw new Error(`This release has no task "${kind}"`);
  return { task, items, context };
}
