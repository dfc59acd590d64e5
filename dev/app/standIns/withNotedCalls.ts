import type { Handset } from '../../../src/device/handset/handset'
import { telAddress } from '../../../src/device/handset/telAddress'
import type { SimulatedPhone } from '../phone/simulatedPhone'

/** The same handset, which notes calls and links on the simulated phone, so that nobody rings a real emergency number. */
export function withNotedCalls(
    handset: Handset,
    phone: SimulatedPhone,
): Handset {
    function note(address: string): Promise<void> {
        phone.setState(({ opened }) => ({ opened: [...opened, address] }))
        return Promise.resolve()
    }

    return {
        ...handset,
        dial: (number) => note(telAddress(number)),
        openLink: note,
    }
}
