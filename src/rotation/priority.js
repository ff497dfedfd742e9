/** Returns rules or modes in winning order: highest `priority` first. */
export const sortByPriority = (items) =>
    [...items].sort((first, second) => second.priority - first.priority);

/** Returns copies of `items` whose priorities make their order the winning order. */
export const assignPriorities = (items) =>
    items.map((item, index) => ({ ...item, priority: items.length - index }));

/** Moves the item with `id` by `offset` in winning order; -1 is one step up. */
export const moveByPriority = (items, id, offset) => {
    const sortedItems = sortByPriority(items);
    const index = sortedItems.findIndex((item) => item.id === id);
    if (index === -1) return items;
    const [item] = sortedItems.splice(index, 1);
    sortedItems.splice(Math.max(0, index + offset), 0, item);
    return assignPriorities(sortedItems);
};
