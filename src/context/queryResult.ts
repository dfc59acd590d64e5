/** The part of a query's result that a screen needs. Hooks that combine several sources return it too. */
export interface QueryResult<Data> {
    readonly data: Data | undefined
    readonly error: Error | null
    readonly refetch: () => Promise<unknown>
}
