/** Joins the parts of a line of details, leaving out those that are absent. */
export function joinParts(
    ...parts: (string | false | null | undefined)[]
): string {
    return parts.filter(Boolean).join(' · ')
}
