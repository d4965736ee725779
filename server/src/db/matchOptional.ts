import {sql, type BinaryOperator, type Column, type SQL} from 'drizzle-orm';

/**
 * A filter of a prepared statement that matches every row if its parameter is null.
 * The pool forces custom plans, so PostgreSQL then drops it before choosing an index.
 */
export function matchOptional(
  column: Column,
  compare: BinaryOperator,
  parameterName: string,
): SQL {
  const value = sql`${sql.placeholder(parameterName)}::${sql.raw(column.getSQLType())}`;
  return sql`(${value} IS NULL OR ${compare(column, value)})`;
}
