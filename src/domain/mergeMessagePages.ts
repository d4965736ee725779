interface MessagePage {
  /** The newest first. */
  items: Array<{id: string}>;
  nextCursor: string | null;
}

/**
 * Continues the refetched `newest` page with the older messages of `loaded`. If the two
 * do not overlap, messages may lie between them, so `loaded` is discarded.
 */
export function mergeMessagePages<Page extends MessagePage>(
  loaded: Page,
  newest: Page,
): Page {
  const oldestId = newest.items[newest.items.length - 1]?.id;
  const overlapIndex = loaded.items.findIndex(({id}) => id === oldestId);
  const olderItems = loaded.items.slice(overlapIndex + 1);
  if (!newest.nextCursor || overlapIndex === -1 || olderItems.length === 0) {
    return newest;
  }
  return {
    ...newest,
    items: [...newest.items, ...olderItems],
    nextCursor: loaded.nextCursor,
  };
}
