import {
    createSimulatedPhone,
    type PhoneState,
    type SimulatedPhone,
} from './simulatedPhone'

const KEY = 'wardline.simulatedPhone'

/** Each tab is a phone of its own, which outlives a reload. Browser tests reach it as `simulatedPhone`. */
export function loadTabPhone(): SimulatedPhone {
    const phone = createSimulatedPhone(
        JSON.parse(sessionStorage.getItem(KEY) ?? '{}') as Partial<PhoneState>,
    )
    phone.subscribe((state) => {
        sessionStorage.setItem(KEY, JSON.stringify(state))
    })
    Object.assign(globalThis, { simulatedPhone: phone })
    return phone
}
