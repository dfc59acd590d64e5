import type { TagReader } from '../../../src/device/tagReader/tagReader'
import type { SimulatedPhone } from '../phone/simulatedPhone'

export function simulatedTagReader(phone: SimulatedPhone): TagReader {
    return {
        coversScreen: false,
        state: () => Promise.resolve(phone.getState().nfc),
        read: (_prompt, signal) =>
            new Promise((resolve) => {
                const unsubscribe = phone.subscribe(check)
                signal.addEventListener('abort', check)
                check()

                function check(): void {
                    const { tag } = phone.getState()
                    if (tag === null && !signal.aborted) return
                    unsubscribe()
                    signal.removeEventListener('abort', check)
                    if (!signal.aborted) phone.setState({ tag: null })
                    resolve(signal.aborted ? null : tag)
                }
            }),
        openSettings: () => {
            phone.setState(({ nfc }) => ({
                nfc: nfc === 'off' ? 'ready' : nfc,
            }))
            return Promise.resolve()
        },
    }
}
