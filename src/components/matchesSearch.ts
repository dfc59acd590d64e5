function plain(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
}

/** Whether every typed word is in the text, whatever its letter case and accents. */
export function matchesSearch(text: string, typed: string): boolean {
    const searched = plain(text)
    return plain(typed)
        .split(/\s+/)
        .every((word) => searched.includes(word))
}
