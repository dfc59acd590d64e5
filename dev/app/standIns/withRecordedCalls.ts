import type { System } from '../../../src/device/system/system'
import { toTelUrl } from '../../../src/device/system/telUrl'
import type { SimulatedPhone } from '../phone/simulatedPhone'

/** Records calls and links on the simulated phone without opening them, so that nobody rings a real emergency number. */
export function withRecordedCalls(
    system: System,
    phone: SimulatedPhone,
): System {
    function record(url: string): Promise<void> {
        phone.setState(({ opened }) => ({ opened: [...opened, url] }))
        return Promise.resolve()
    }

    return {
        ...system,
        dial: (number) => record(toTelUrl(number)),
        openLink: record,
    }
}
