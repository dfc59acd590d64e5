/** The one form in which tags are stored and compared: upper-case hex with no separators. */
export function canonicalUid(typed: string): string {
    return typed.toUpperCase().replace(/0X|[\s:.,-]/g, '')
}
