import { MINUTE } from '@wardline/domain/time/units'
import { toFileName, toFileStem } from './fileName'
import type { FileSharer } from './fileSharer'

function download(name: string, type: string, content: string): Promise<void> {
    const link = document.createElement('a')
    link.download = name
    link.href = URL.createObjectURL(
        new Blob([content], { type: `${type};charset=utf-8` }),
    )
    link.click()
    setTimeout(() => {
        URL.revokeObjectURL(link.href)
    }, MINUTE)
    return Promise.resolve()
}

export function createBrowserFileSharer(): FileSharer {
    // Some browsers return from print() with the dialog still open, so a frame stays until the next one.
    let lastFrame: HTMLIFrameElement | null = null

    return {
        sharePdf: async (title, html) => {
            const frame = document.createElement('iframe')
            Object.assign(frame, {
                title,
                srcdoc: html,
                tabIndex: -1,
                ariaHidden: 'true',
            })
            frame.style.cssText = 'position:fixed;width:0;height:0;border:0'
            lastFrame?.remove()
            lastFrame = frame
            // A frame's load event waits for its images, but not for its fonts.
            await new Promise((resolve) => {
                frame.onload = resolve
                document.body.append(frame)
            })
            const sheet = frame.contentWindow
            if (!sheet)
                throw new Error(
                    'The document could not be opened for printing.',
                )
            await Promise.all(
                Array.from(sheet.document.fonts, (font) => font.load()),
            )
            // Chromium names the file after the tab, not after the frame that is printed.
            const tabTitle = document.title
            sheet.document.title = toFileStem(title)
            document.title = sheet.document.title
            sheet.print()
            document.title = tabTitle
        },
        shareCsv: (title, csv) =>
            download(toFileName(title, 'csv'), 'text/csv', csv),
        shareText: (title, text) =>
            download(toFileName(title, 'txt'), 'text/plain', text),
    }
}
