/** The list without this item, or with it at the end if it was not there. */
export function toggleItem<Item>(list: readonly Item[], item: Item): Item[] {
    return list.includes(item)
        ? list.filter((other) => other !== item)
        : [...list, item]
}
