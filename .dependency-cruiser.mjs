const forbid = (name, comment, rule) => ({
    name,
    comment,
    severity: 'error',
    ...rule,
})

export default {
    forbidden: [
        forbid(
            'no-folder-cycle',
            'Move what both folders need to a lower one, or the work that spans them to a higher one.',
            { scope: 'folder', from: {}, to: { circular: true } },
        ),
        forbid('no-file-cycle', 'Move what both files need to a third.', {
            from: {},
            to: { circular: true },
        }),
        forbid('bottom-layers', 'db/ and platform/ import no concept.', {
            from: { path: '^server/src/(db|platform)/' },
            to: { pathNot: '^server/src/(db|platform|locales)/' },
        }),
        forbid(
            'top-layers',
            'A concept publishes an event or is called by a workflow. It never imports a workflow or the socket hub.',
            {
                from: { path: '^server/src/(?!workflows/|live/)[^/]+/' },
                to: { path: '^server/src/(workflows|live)/' },
            },
        ),
    ],
    options: {
        includeOnly: '^(server/src|src/screens|src/components)/',
        exclude: String.raw`\.test\.tsx?$|/test/`,
        // Counts type imports too.
        tsPreCompilationDeps: true,
    },
}
