import type { TagReader } from '../../../src/device/tagReader/tagReader'
import type { SimulatedPhone } from '../phone/simulatedPhone'

export function simulatedTagReader(phone: SimulatedPhone): TagReader {
    return {
        coversScreen: false,
        state: () => Promise.resolve(phone.getState().nfc),
        read: (_prompt, signal, check) =>
            new Promise((resolve) => {
                const unsubscribe = phone.subscribe(look)
                signal.addEventListener('abort', look)
                look()

                function look(): void {
                    const { tag } = phone.getState()
                    if (!signal.aborted) {
                        if (tag === null) return
                        phone.setState({ tag: null })
                        if (check?.(tag)) return
                    }
                    unsubscribe()
                    signal.removeEventListener('abort', look)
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
