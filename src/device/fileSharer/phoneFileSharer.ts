import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { toFileName } from './fileName'
import type { FileSharer } from './fileSharer'

// In points. Only iOS reads the margins: Android takes them from the document's CSS.
const A4 = {
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
}

const FILE_TYPES = {
    pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
    txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
}

async function shareFile(
    title: string,
    extension: keyof typeof FILE_TYPES,
    write: (file: File) => Promise<void>,
): Promise<void> {
    // The receiving app may read a file after the share sheet has closed, so each export deletes the one before.
    const folder = new Directory(Paths.cache, 'exports')
    if (folder.exists) folder.delete()
    folder.create()
    const file = new File(folder, toFileName(title, extension))
    await write(file)
    await shareAsync(file.uri, { dialogTitle: title, ...FILE_TYPES[extension] })
}

export const phoneFileSharer: FileSharer = {
    sharePdf: async (title, html) => {
        const printed = await printToFileAsync({ html, ...A4 })
        await shareFile(title, 'pdf', (file) =>
            new File(printed.uri).move(file),
        )
    },
    shareCsv: (title, csv) =>
        shareFile(title, 'csv', (file) => file.write(csv)),
    shareText: (title, text) =>
        shareFile(title, 'txt', (file) => file.write(text)),
}
