// In the order in which they were last changed.
const titles = new Map<string, string>()

/** The tab shows the title that changed last. Null withdraws this one, and the page's own comes back when none is left. */
export function setTabTitle(
    purpose: 'alarm' | 'print',
    title: string | null,
): void {
    if (title !== null && titles.get(purpose) === title) return
    if (titles.size === 0) titles.set('page', document.title)
    titles.delete(purpose)
    if (title !== null) titles.set(purpose, title)
    document.title = [...titles.values()].at(-1) ?? ''
}
