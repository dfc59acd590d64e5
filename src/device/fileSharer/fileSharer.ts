/** Hands a document to the person. Titles become file names. */
export interface FileSharer {
    /** A PDF in the share sheet on phones, and the print dialog in a browser. */
    readonly sharePdf: (title: string, html: string) => Promise<void>
    readonly shareCsv: (title: string, csv: string) => Promise<void>
    readonly shareText: (title: string, text: string) => Promise<void>
}
