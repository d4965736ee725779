import type {StubRequest} from '../OperationHandlers';

/** The fixtures whose fields equal the query's parameters of the same name, as one page. */
export function selectPage<Fixture extends {id: string}>(
  fixtures: Fixture[],
  {ids, ...query}: StubRequest<unknown>['query'] = {},
): {items: Fixture[]; nextCursor: null} {
  const filters: typeof query = {...query, id: ids};
  const items = fixtures.filter(fixture =>
    Object.entries(fixture).every(
      ([field, value]) =>
        filters[field]?.split(',').includes(String(value)) ?? true,
    ),
  );
  return {items, nextCursor: null};
}

/** Falls back to the first fixture, because the ids that the app creates are not stored. */
export function selectById<Fixture extends {id: string}>(
  fixtures: Fixture[],
  id: string | undefined,
): Fixture {
  return fixtures.find(fixture => fixture.id === id) ?? fixtures[0]!;
}
