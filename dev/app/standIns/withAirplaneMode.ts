import { AxiosError } from 'axios'
import type { Network } from '../../../src/device/network/network'
import type { SimulatedPhone } from '../phone/simulatedPhone'

const CLOSED_ABNORMALLY = 1006

/** The same network, cut for as long as the simulated phone is in airplane mode. */
export function withAirplaneMode(
    network: Network,
    phone: SimulatedPhone,
): Network {
    const isCut = (): boolean => phone.getState().airplane
    const onSwitch = (handler: () => void): (() => void) =>
        phone.subscribe((now, before) => {
            if (now.airplane !== before.airplane) handler()
        })

    return {
        serverUrl: network.serverUrl,
        watch: (onChange) => {
            let connected = true
            const report = (): void => {
                onChange(connected && !isCut())
            }
            const stops = [
                onSwitch(report),
                network.watch((next) => {
                    connected = next
                    report()
                }),
            ]
            return () => {
                for (const stop of stops) stop()
            }
        },
        send: (request) =>
            isCut()
                ? Promise.reject(
                      new AxiosError('Airplane mode', AxiosError.ERR_NETWORK),
                  )
                : network.send(request),
        openSocket: (path, handlers) => {
            const socket = isCut()
                ? null
                : network.openSocket(path, { ...handlers, onClose: drop })
            const unsubscribe = onSwitch(() => {
                if (isCut()) drop()
            })
            const refusal = socket ? undefined : setTimeout(drop)

            function close(): void {
                clearTimeout(refusal)
                unsubscribe()
                socket?.close()
            }

            function drop(code = CLOSED_ABNORMALLY): void {
                close()
                handlers.onClose(code)
            }

            return { send: (text) => socket?.send(text), close }
        },
    }
}
