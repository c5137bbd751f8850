export const rowsOf = async (tx, statement) => (await tx.execute(statement)).rows;

/** Whether a statement gives any row. */
export const touches = async (tx, statement) => (await rowsOf(tx, statement)).length > 0;
