/** The build that a browser page runs, which stays as it is while the server is upgraded. */
export interface WebBuild {
    /** Whether reloading would bring another build. It rejects where the server does not answer. */
    readonly isReplaced: () => Promise<boolean>
    readonly reload: () => void
}
