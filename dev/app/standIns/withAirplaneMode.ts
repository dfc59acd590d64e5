import { AxiosError } from 'axios'
import type { Network } from '../../../src/device/network/network'
import { combineDisposers } from '../../../src/services/dispose'
import type { SimulatedPhone } from '../phone/simulatedPhone'

const CLOSED_ABNORMALLY = 1006

/** The same network, cut for as long as the simulated phone is in airplane mode or has suspended the app. */
export function withAirplaneMode(
    network: Network,
    phone: SimulatedPhone,
): Network {
    const isCut = (): boolean =>
        phone.getState().airplane || phone.system.getState().suspended
    const onSwitch = (handler: () => void): (() => void) =>
        combineDisposers(
            phone.subscribe((now, before) => {
                if (now.airplane !== before.airplane) handler()
            }),
            phone.system.subscribe((now, before) => {
                if (now.suspended !== before.suspended) handler()
            }),
        )

    return {
        serverUrl: network.serverUrl,
        watch: (onChange) => {
            let connected = true
            const report = (): void => {
                onChange(connected && !isCut())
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
