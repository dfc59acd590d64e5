import { afterEach, expect, test } from '@jest/globals'
import { browserTagReader } from './browserTagReader'

function mockWebNfc(refusal?: Error) {
    const scans: {
        signal: AbortSignal
        touch: (serialNumber: string) => void
    }[] = []
    class NDEFReader {
        onreading?: (event: object) => void
        async scan({ signal }: { signal: AbortSignal }) {
            if (refusal) throw refusal
            scans.push({
                signal,
                touch: (serialNumber) => this.onreading?.({ serialNumber }),
            })
        }
    }
    Object.assign(globalThis, { NDEFReader })
    return scans
}

afterEach(() => {
    Reflect.deleteProperty(globalThis, 'NDEFReader')
})

test('a browser without Web NFC has no reader', async () => {
    expect(await browserTagReader.state()).toBe('absent')
})

test('gives the same UID as the phone apps, and stops scanning', async () => {
    const scans = mockWebNfc()
    const uid = browserTagReader.read('', new AbortController().signal)
    // eslint-disable-next-line sonarjs/no-hardcoded-ip -- it is a tag's serial number
    scans[0]!.touch('ad:3c:11:7e:00:01:04:e0')
    expect(await uid).toBe('E00401007E113CAD')
    expect(scans[0]!.signal.aborted).toBe(true)
})

test('leaving the screen ends the scan', async () => {
    const scans = mockWebNfc()
    const screen = new AbortController()
    const uid = browserTagReader.read('', screen.signal)
    screen.abort()
    expect(await uid).toBeNull()
    expect(scans[0]!.signal.aborted).toBe(true)
})

test('a refused scan is reported', async () => {
    mockWebNfc(new Error('NFC permission request denied.'))
    await expect(
        browserTagReader.read('', new AbortController().signal),
    ).rejects.toThrow('denied')
})
