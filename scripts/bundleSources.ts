export interface SourceMap {
    readonly sources?: string[]
    readonly sections?: { map: SourceMap }[]
}

const LANDMARK = 'src/startWardline.tsx'
const NOT_PRODUCT = /^(dev|testing|e2e|bench|server|src\/test)\//

export function sourcesOf({
    sources = [],
    sections = [],
}: SourceMap): string[] {
    return [...sources, ...sections.flatMap(({ map }) => sourcesOf(map))]
}

/** The files that have no place in a release. Paths are read from where the app's own start was found. */
export function strangersAmong(sources: readonly string[]): string[] {
    const root = sources
        .find((source) => source.endsWith(LANDMARK))
        ?.slice(0, -LANDMARK.length)
    if (root === undefined)
        throw new Error(
            `The source map does not name ${LANDMARK}, so it proves nothing.`,
        )
    return sources.filter(
        (source) =>
            source.startsWith(root) &&
            NOT_PRODUCT.test(source.slice(root.length)),
    )
}
