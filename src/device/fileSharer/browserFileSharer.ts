import { PRINT_SCRIPT } from '@wardline/domain/reports/printScript'
import { MINUTE } from '@wardline/domain/time/units'
import { setTabTitle } from '../system/tabTitle'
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

/**
 * `print()` stops every timer and socket in its process until the dialog is closed, so a desk would not ring.
 * A sandbox without `allow-same-origin` makes Chromium give the frame a process of its own.
 */
function createPrintFrame(title: string, html: string): HTMLIFrameElement {
    const frame = document.createElement('iframe')
    frame.sandbox.add('allow-scripts', 'allow-modals')
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0'
    return Object.assign(frame, {
        title,
        srcdoc: `${html}<script>${PRINT_SCRIPT}</script>`,
        tabIndex: -1,
        ariaHidden: 'true',
    })
}

async function print(frame: HTMLIFrameElement, name: string): Promise<void> {
    const sheet = frame.contentWindow
    if (!sheet)
        throw new Error('The document could not be opened for printing.')
    // Chromium names the file after the tab, not after the frame that is printed.
    setTabTitle('print', name)
    await new Promise((resolve) => {
        const { port1, port2 } = new MessageChannel()
        port1.onmessage = resolve
        // A sandboxed frame has no origin to name.
        sheet.postMessage(name, { targetOrigin: '*', transfer: [port2] })
    })
    setTabTitle('print', null)
}

export function createBrowserFileSharer(): FileSharer {
    // Some browsers return from print() with the dialog still open, so a frame stays until the next one.
    let lastFrame: HTMLIFrameElement | null = null

    return {
        sharePdf: async (title, html) => {
            const frame = createPrintFrame(title, html)
            lastFrame?.remove()
            lastFrame = frame
            // A frame's load event waits for its images.
            await new Promise((resolve) => {
                frame.onload = resolve
                document.body.append(frame)
            })
            await print(frame, toFileStem(title))
        },
        shareCsv: (title, csv) =>
            download(toFileName(title, 'csv'), 'text/csv', csv),
        shareText: (title, text) =>
            download(toFileName(title, 'txt'), 'text/plain', text),
    }
}
