// Under the usual limit of 255, with room for what a browser adds to a second download.
const MAX_BYTES = 220
/** A title ends with its dates, so this many of its last characters are always kept. */
const KEPT_ENDING = 50

/** A title as a name that every file system and file URI accepts, with no extension. */
export function toFileStem(title: string): string {
    const plain = title
        .replace(/(\d):(\d)/g, '$1.$2')
        .replace(/[\s\p{Cc}/\\:*?"<>|#%[\]{}^`]+/gu, ' ')
        .replace(/^[. ]+/, '')
        .trim()
    const start = Array.from(plain)
    const ending = start.splice(-KEPT_ENDING).join('')
    let stem = plain
    while (new TextEncoder().encode(stem).length > MAX_BYTES) {
        start.pop()
        stem = `${start.join('')}…${ending}`
    }
    return stem || 'Wardline'
}

export function toFileName(
    title: string,
    extension: 'pdf' | 'csv' | 'txt',
): string {
    return `${toFileStem(title)}.${extension}`
}
