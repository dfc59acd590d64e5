/** In a browser the compressor leaves its results behind blob addresses. */
export function discardScratch(uri: string): void {
    URL.revokeObjectURL(uri)
}
