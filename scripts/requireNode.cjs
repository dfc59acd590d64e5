// Plain JavaScript, because an older Node cannot even load the TypeScript entries.
if (Number.parseInt(process.versions.node, 10) < 24) {
    console.error(
        `Wardline needs Node 24 or later, and this is Node ${process.versions.node}. Install Node 24 and run npm ci again.`,
    )
    process.exit(1)
}
