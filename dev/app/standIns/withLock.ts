import type { AppStatus, System } from '../../../src/device/system/system'
import { combineDisposers } from '../../../src/services/dispose'
import type { SimulatedPhone } from '../phone/simulatedPhone'

/** The same system, with the app in the background for as long as the simulated phone is locked. */
export function withLock(system: System, phone: SimulatedPhone): System {
    const onSwitch = (handler: (locked: boolean) => void): (() => void) =>
        phone.subscribe(({ locked }, before) => {
            if (locked !== before.locked) handler(locked)
        })

    return {
        ...system,
        watchStatus: (onChange) => {
            let unlocked: AppStatus = 'active'
            const report = (): void => {
                onChange(phone.getState().locked ? 'background' : unlocked)
            }
            onSwitch(report)
            system.watchStatus((status) => {
                unlocked = status
                report()
            })
        },
        onForeground: (handler) =>
            combineDisposers(
                system.onForeground(handler),
                onSwitch((locked) => {
                    if (!locked) handler()
                }),
            ),
    }
}
