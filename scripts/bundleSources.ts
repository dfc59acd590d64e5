export interface SourceMap {
    readonly sources?: string[]
    readonly sections?: { map: SourceMap }[]
}

const APP_START_FILE = 'src/startWardline.tsx'
const NOT_PRODUCT = /^(dev|testing|e2e|bench|server|src\/test)\//

export function listSources({
    sources = [],
    sections = [],
}: SourceMap): string[] {
    return [...sources, ...sections.flatMap(({ map }) => listSources(map))]
}

/** The files that have no place in a release. Paths are read from where the app's own start was found. */
export function findNonProductSources(sources: readonly string[]): string[] {
    const root = sources
        .find((source) => source.endsWith(APP_START_FILE))
        ?.slice(0, -APP_START_FILE.length)
    if (root === undefined)
        throw new Error(
            `The source map does not name ${APP_START_FILE}, so it proves nothing.`,
        )
    return sources.filter(
        (source) =>
            source.startsWith(root) &&
            NOT_PRODUCT.test(source.slice(root.length)),
    )
}
