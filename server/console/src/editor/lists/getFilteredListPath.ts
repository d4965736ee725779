export function getFilteredListPath(resource: string, filter: object): string {
  return `/${resource}?${new URLSearchParams({filter: JSON.stringify(filter)})}`;
}
