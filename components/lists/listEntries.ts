export interface ListGroup<Item> {
  /** Unique in its list. A group without one has no caption. */
  title?: string;
  /** A function is called only once its caption is drawn. */
  aside?: string | (() => string);
  items: readonly Item[];
}

export type ListEntry<Item> =
  | { type: 'caption'; title: string; aside: ListGroup<Item>['aside'] }
  | { type: 'row'; item: Item; first: boolean };

/** Lays groups end to end, as a recycling list needs them. Empty groups are left out. */
export function listEntries<Item>(
  groups: readonly ListGroup<Item>[],
  most = Infinity,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const { title, aside, items } of groups) {
    if (entries.length >= most) break;
    if (title && items.length > 0) entries.push({ type: 'caption', title, aside });
    items
      .slice(0, most - entries.length)
      .forEach((item, index) => entries.push({ type: 'row', item, first: index === 0 }));
  }
  return entries;
}
