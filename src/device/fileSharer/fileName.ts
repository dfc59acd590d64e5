// At up to four bytes a character, this stays under the usual limit of 255 bytes.
const MAX_LENGTH = 60

/** A title as a name that every file system and file URI accepts. */
export function toFileName(
    title: string,
    extension: 'pdf' | 'csv' | 'txt',
): string {
    const plain = title.replace(/[\s\p{Cc}/\\:*?"<>|#%[\]{}^`]+/gu, ' ')
    const stem = Array.from(plain.replace(/^[. ]+/, ''))
        .slice(0, MAX_LENGTH)
        .join('')
        .trim()
    return `${stem || 'Wardline'}.${extension}`
}
