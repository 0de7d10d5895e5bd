import { sql, type Placeholder } from 'drizzle-orm';
import type { Db } from './engine.ts';

/** In a prepared query, the scope's user. */
export const THE_USER = sql.placeholder('userId');

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

interface Query<Result> {
  prepare(name: string): Statement<Result>;
}

interface Scope {
  tx: Db;
  userId?: string;
}

let count = 0;

/** For a query that most requests make: building it costs more than running it, so a connection does that once. */
export function prepared<Result>(build: (tx: Db) => Query<Result>) {
  const name = `statement_${(count += 1)}`;
  const statements = new WeakMap<Db, Statement<Result>>();
  return ({ tx, userId }: Scope, values?: Record<string, unknown>): Promise<Result> => {
    const statement = statements.get(tx) ?? build(tx).prepare(name);
    statements.set(tx, statement);
    return statement.execute({ userId, ...values });
  };
}

/** A placeholder for each value that is given. */
export type Slots<Values> = { [Name in keyof Values]?: Placeholder };

/** Users choose the shapes, so the rare ones are built anew rather than kept without end. */
const MOST_SHAPES = 100;

/**
 * For a query whose text depends on a variant and on which of its values are given. `build` never sees the values,
 * so what it makes serves every call of that shape.
 */
export function preparedByShape<Variant, Given extends Slots<Given>, Result>(
  build: (tx: Db, variant: Variant, slots: Given) => Query<Result>,
) {
  const shapesOf = new WeakMap<Db, Map<string, Statement<Result>>>();
  return (
    { tx, userId }: Scope,
    variant: Variant,
    values: { [Name in keyof Given]?: unknown },
  ): Promise<Result> => {
    const shapes = shapesOf.get(tx) ?? new Map<string, Statement<Result>>();
    shapesOf.set(tx, shapes);
    const given = Object.entries(values).flatMap(([name, value]) => (value === undefined ? [] : name));
    const shape = JSON.stringify([variant, given]);
    const slots = () => Object.fromEntries(given.map((name) => [name, sql.placeholder(name)]));
    const statement = shapes.get(shape) ?? build(tx, variant, slots() as Given).prepare('');
    if (shapes.size < MOST_SHAPES) shapes.set(shape, statement);
    return statement.execute({ userId, ...values });
  };
}

/** A limit written into the text. As a parameter, it makes the database plan the query at every call. */
export const fixedLimit = (rows: number) => sql.raw(String(rows)) as unknown as Placeholder;
