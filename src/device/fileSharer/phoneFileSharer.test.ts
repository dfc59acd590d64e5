import { expect, jest, test } from '@jest/globals'
import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { toFileName } from './fileName'
import { phoneFileSharer } from './phoneFileSharer'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

function lastShared() {
    const [uri, options] = jest.mocked(shareAsync).mock.lastCall!
    const file = new File(uri)
    return {
        file,
        name: decodeURIComponent(file.name),
        text: file.textSync(),
        type: options?.mimeType,
    }
}

test('a PDF and then a CSV reach the share sheet under their titles, and only the last stays on the phone', async () => {
    jest.mocked(printToFileAsync).mockImplementation(async (options) => {
        const file = new File(Paths.cache, '5f2c.pdf')
        await file.write(`PDF of ${options?.html}`)
        return { uri: file.uri, numberOfPages: 1 }
    })

    await phoneFileSharer.sharePdf('Night report', '<h1>50%</h1>')
    const pdf = lastShared()
    expect(pdf).toMatchObject({
        name: 'Night report.pdf',
        text: 'PDF of <h1>50%</h1>',
        type: 'application/pdf',
    })

    await phoneFileSharer.shareCsv('Almacén 14/01', 'site,rounds')
    expect(lastShared()).toMatchObject({
        name: 'Almacén 14 01.csv',
        text: 'site,rounds',
        type: 'text/csv',
    })
    expect(pdf.file.exists).toBe(false)
})

test.each([
    ['../../Dock #2: 18:00?', 'Dock 2 18.00.pdf'],
    ['///', 'Wardline.pdf'],
    [
        `${'ñ'.repeat(300)}, 13 Jan 18:00`,
        `${'ñ'.repeat(65)}…${'ñ'.repeat(36)}, 13 Jan 18.00.pdf`,
    ],
])('any title makes a safe file name (%#)', (title, name) => {
    expect(toFileName(title, 'pdf')).toBe(name)
})
