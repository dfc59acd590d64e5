import type { System } from '../../../src/device/system/system'
import { toTelUrl } from '../../../src/device/system/telUrl'
import type { SimulatedPhone } from '../phone/simulatedPhone'

/** The same handset, which notes calls and links on the simulated phone, so that nobody rings a real emergency number. */
export function withNotedCalls(system: System, phone: SimulatedPhone): System {
    function note(address: string): Promise<void> {
        phone.setState(({ opened }) => ({ opened: [...opened, address] }))
        return Promise.resolve()
    }

    return {
        ...system,
        dial: (number) => note(toTelUrl(number)),
        openLink: note,
    }
}
