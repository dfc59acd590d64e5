/** In a browser the compressor leaves its results behind blob addresses. */
export function deleteTempFile(uri: string): void {
    URL.revokeObjectURL(uri)
}
