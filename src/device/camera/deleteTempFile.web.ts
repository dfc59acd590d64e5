/** In a browser the compressor leaves its results behind blob URLs. */
export function deleteTempFile(uri: string): void {
    URL.revokeObjectURL(uri)
}
