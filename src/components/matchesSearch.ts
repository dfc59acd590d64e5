function normalise(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
}

/** Whether every typed word is in the text, whatever its letter case and accents. */
export function matchesSearch(text: string, search: string): boolean {
    const searched = normalise(text)
    return normalise(search)
        .split(/\s+/)
        .every((word) => searched.includes(word))
}

/** Whether two texts differ in no more than letter case, accents and spaces. */
export function isSameText(first: string, second: string): boolean {
    return (
        normalise(first).replace(/\s/g, '') ===
        normalise(second).replace(/\s/g, '')
    )
}
