import { AxiosError } from 'axios'
import type { Network } from '../../../src/device/network/network'
import type { SimulatedPhone } from '../phone/simulatedPhone'

const CLOSED_ABNORMALLY = 1006

/** The same network, cut for as long as the simulated phone is in airplane mode. */
export function withAirplaneMode(
    network: Network,
    phone: SimulatedPhone,
): Network {
    const isAirplaneMode = (): boolean => phone.getState().airplane
    const onSwitch = (handler: () => void): (() => void) =>
        phone.subscribe((now, before) => {
            if (now.airplane !== before.airplane) handler()
        })

    return {
        serverUrl: network.serverUrl,
        watch: (onChange) => {
            let connected = true
            const report = (): void => {
                onChange(connected && !isAirplaneMode())
            }
            const unsubscribers = [
                onSwitch(report),
                network.watch((next) => {
                    connected = next
                    report()
                }),
            ]
            return () => {
                for (const stop of unsubscribers) stop()
            }
        },
        send: (request) =>
            isAirplaneMode()
                ? Promise.reject(
                      new AxiosError('Airplane mode', AxiosError.ERR_NETWORK),
                  )
                : network.send(request),
        openSocket: (path, handlers) => {
            const socket = isAirplaneMode()
                ? null
                : network.openSocket(path, { ...handlers, onClose: drop })
            const unsubscribe = onSwitch(() => {
                if (isAirplaneMode()) drop()
            })
            const closeTimer = socket ? undefined : setTimeout(drop)

            function close(): void {
                clearTimeout(closeTimer)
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
