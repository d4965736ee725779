import type {SQL, SQLWrapper} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {z} from 'zod';
import type {AppContext} from '../../context.js';
import type {QueryExecutor, Transaction} from '../../db/database.js';

/** The part of a Drizzle `$dynamic()` select that the shared routes use. */
interface ItemQuery<Item> extends PromiseLike<Item[]>, SQLWrapper {
  where(condition: SQL | undefined): ItemQuery<Item>;
  orderBy(...expressions: SQL[]): ItemQuery<Item>;
  limit(rowCount: number): ItemQuery<Item>;
  offset(rowCount: number): ItemQuery<Item>;
}

/** Describes how the records under `/staff/<name>` are read. */
export interface Resource<Item, Filter = unknown> {
  name: string;
  /** For operation ids: `getStaff<singularName>` and `listStaff<pluralName>`. */
  singularName: string;
  pluralName: string;
  table: PgTable & {id: PgColumn};
  itemSchema: z.ZodType<Item>;
  selectItems(executor: QueryExecutor, now: Date): ItemQuery<NoInfer<Item>>;
  filterSchema: z.ZodObject & z.ZodType<Filter>;
  matchFilter(filter: Filter, now: Date): Array<SQL | undefined>;
  /** Each word of `q` must occur in one of these. */
  searchColumns: PgColumn[];
  /** Compared in full when `q` is a mobile number. */
  phoneColumn?: PgColumn;
  /** By `sort` value. */
  sortExpressions: Record<string, SQLWrapper>;
  /** Applies without `sort`, and breaks the ties of any other order. */
  defaultOrder: SQL[];
}

/** Rows of another table that depend on a record. */
export interface Usage {
  /** A plural noun, for the error message. */
  name: string;
  table: PgTable;
  condition: SQL;
}

/** Describes how the records under `/staff/<name>` are written. */
export interface ResourceWriter<Item, Input> {
  createSchema: z.ZodType<Input>;
  updateSchema: z.ZodType<NoInfer<Input> & {expectedVersion: number}>;
  getLabel(item: Item): string;
  /** Runs before the transaction, for work on the media store. */
  prepareInput?(
    context: AppContext,
    input: Input,
    editorId: string,
  ): Promise<Input>;
  /** Checks the rules that span fields or tables, then inserts or updates the row. */
  saveRecord(
    tx: Transaction,
    values: Input & {id: string; version: number},
    details: {context: AppContext; previousItem?: Item},
  ): Promise<void>;
  /** A record with any such row cannot be deleted. */
  listUsages?(id: string): Usage[];
  /** The unique index that a duplicate violates, and the field that reports it. */
  uniqueIndex?: {name: string; fieldName: string; message: string};
}
