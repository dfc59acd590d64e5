// At up to four bytes a character, this stays under the usual limit of 255 bytes.
const LONGEST = 60

/** A title as a name that every file system and file address takes. */
export function fileName(title: string, extension: 'pdf' | 'csv'): string {
    const plain = title.replace(/[\s\p{Cc}/\\:*?"<>|#%[\]{}^`]+/gu, ' ')
    const stem = Array.from(plain.replace(/^[. ]+/, ''))
        .slice(0, LONGEST)
        .join('')
        .trim()
    return `${stem || 'Wardline'}.${extension}`
}
