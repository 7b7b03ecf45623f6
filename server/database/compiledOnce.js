/**
 * `query(db, values)` runs `build(db)` with each value written ':name' filled in, and gives the rows.
 * Building a query takes Kysely longer than SQLite takes to run it, so those of every op are kept.
 */
export function compiledOnce(build) {
  const byDialect = new WeakMap();
  return async function query(db, values) {
    const { adapter } = db.getExecutor();
    if (!byDialect.has(adapter)) byDialect.set(adapter, build(db).compile());
    const compiled = byDialect.get(adapter);
    const parameters = compiled.parameters.map((value) =>
      value?.[0] === ':' ? values[value.slice(1)] : value,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/** `{ name: ':name' }` for each name. */
export const placeholders = (...names) =>
  Object.fromEntries(names.map((name) => [name, `:${name}`]));
