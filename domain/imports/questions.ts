import { listOf } from '../names';
import type { Clue, ImportOptions, Question } from './calls';
import { quoted, RowFault } from './cells';
import type { Entry } from './entries';
import { matchRows, type Evidence } from './match';

/** Past this, the preview offers only one answer for all the rest. */
const MOST_QUESTIONS = 500;

interface Thing {
  id: string;
  name: string;
  external_id: string | null;
}

export interface Matching<T> {
  /** What the entry at this index updates, if anything. It throws a `RowFault` while that is in question. */
  thingOf(index: number): T | undefined;
  questions: Question[];
  /** Rows in question that have no answer yet. */
  unanswered: number;
}

interface Sides<T> {
  entries: Entry[];
  idsAreLocal: boolean;
  things: T[];
  /** The evidence beyond names and ids. It may also withdraw a name that says nothing. */
  ofEntry(entry: Entry, index: number): Evidence;
  ofThing(thing: T): Evidence;
  siteNameOf?(thing: T): string | undefined;
}

function reasonFor(candidates: Question['candidates']): string {
  const [first] = candidates;
  const named = ({ name, site }: typeof first): string => quoted(name) + (site ? ` at ${site}` : '');
  if (first.shares.length === 0) return `It may be new, or a new name for ${named(first)}, which the file lacks`;
  const rival = candidates.find(({ shares }) => shares.some((clue) => !first.shares.includes(clue)));
  const likeness = `It has the ${listOf(first.shares)} of ${named(first)}`;
  return rival ? `${likeness}, but the ${listOf(rival.shares)} of ${named(rival)}` : `${likeness}, but may be another`;
}

/** Matches a file's entries to what exists, and settles the doubtful ones by the user's answers. */
export function matchEntries<T extends Thing>(
  { entries, idsAreLocal, things, ofEntry, ofThing, siteNameOf }: Sides<T>,
  { answers = {}, go_by: goBy }: Pick<ImportOptions, 'answers' | 'go_by'>,
): Matching<T> {
  const rows = entries.map((entry, index): Evidence => {
    const { lapwing_id: id, external_id: externalId, name, unnamed, shape } = entry;
    // A boundary that has only its place in the file was named after that.
    const number = externalId ?? (shape && unnamed ? name : undefined);
    const isWeak = idsAreLocal || !externalId;
    const usual = {
      id,
      name: unnamed ? undefined : name,
      externalId: isWeak ? undefined : externalId,
      number: isWeak ? number : undefined,
    };
    return Object.assign(usual, ofEntry(entry, index));
  });
  const existing = things.map((thing): Evidence => {
    const { id, name, external_id: externalId } = thing;
    return Object.assign(ofThing(thing), { id, name, externalId: externalId ?? undefined, number: externalId ?? name });
  });
  const matches = matchRows(rows, existing);

  const questions: Question[] = [];
  const faults = new Map<number, string>();
  const rowOfThing = new Map<number, number>();
  const chosenByHand = new Set(Object.values(answers));
  let unanswered = 0;
  matches.forEach((match, index) => {
    if (!match.candidates) return;
    const { row, name, site, external_id: externalId = null, position } = entries[index];
    const candidates = match.candidates.map(({ thing, shares }) => ({
      id: things[thing].id,
      name: things[thing].name,
      external_id: things[thing].external_id,
      site: siteNameOf?.(things[thing]),
      lat: existing[thing].position?.lat,
      lon: existing[thing].position?.lon,
      shares,
    }));
    const sharing = candidates.filter(({ id, shares }) => shares.includes(goBy as Clue) && !chosenByHand.has(id));
    const byRule = goBy === 'new' ? goBy : sharing.length === 1 ? sharing[0].id : undefined;
    const answer = (answers[row] as string | undefined) ?? byRule;
    const chosen = match.candidates.find(({ thing }) => things[thing].id === answer)?.thing;
    const isAnswered = chosen !== undefined || answer === 'new' || answer === 'skip';
    const reason = reasonFor(candidates);

    if (!isAnswered) unanswered++;
    if (chosen === undefined) {
      if (answer !== 'new') faults.set(index, reason);
    } else if (rowOfThing.has(chosen)) {
      faults.set(index, `Row ${rowOfThing.get(chosen)} already updates ${quoted(things[chosen].name)}`);
    } else {
      rowOfThing.set(chosen, row);
      match.thing = chosen;
    }
    if (questions.length < MOST_QUESTIONS)
      questions.push({
        row,
        name,
        site,
        external_id: externalId,
        ...position,
        reason,
        candidates,
        answer: isAnswered ? answer : undefined,
      });
  });

  return {
    questions,
    unanswered,
    thingOf(index) {
      const fault = faults.get(index);
      if (fault) throw new RowFault(fault);
      return things.at(matches[index].thing ?? Infinity);
    },
  };
}
