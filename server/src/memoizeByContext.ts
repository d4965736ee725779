import type {AppContext} from './context.js';

/** Builds a value, such as a prepared statement, once for each running app. */
export function memoizeByContext<Value extends object>(
  createValue: (context: AppContext) => Value,
): (context: AppContext) => Value {
  const values = new WeakMap<AppContext, Value>();
  return context => {
    const value = values.get(context) ?? createValue(context);
    values.set(context, value);
    return value;
  };
}
