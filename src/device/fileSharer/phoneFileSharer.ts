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

/** The receiving app may read a file after the share sheet has closed, so each export clears away the one before. */
function exportFile(name: string): File {
    const folder = new Directory(Paths.cache, 'exports')
    if (folder.exists) folder.delete()
    folder.create()
    return new File(folder, name)
}

export const phoneFileSharer: FileSharer = {
    sharePdf: async (title, html) => {
        const printed = await printToFileAsync({ html, ...A4 })
        const file = exportFile(toFileName(title, 'pdf'))
        await new File(printed.uri).move(file)
        await shareAsync(file.uri, {
            dialogTitle: title,
            mimeType: 'application/pdf',
            UTI: 'com.adobe.pdf',
        })
    },
    shareCsv: async (title, csv) => {
        const file = exportFile(toFileName(title, 'csv'))
        await file.write(csv)
        await shareAsync(file.uri, {
            dialogTitle: title,
            mimeType: 'text/csv',
            UTI: 'public.comma-separated-values-text',
        })
    },
}
