import { expect, test } from '@jest/globals'
import { trackRecord } from './trackRecord'

const GATE = { name: 'Gate', lat: 51.50741, lng: -0.02181 }

function toValues({ name, lat, lng }: typeof GATE) {
    return { name, position: `${lat.toFixed(2)} ${lng.toFixed(2)}` }
}

function openGate() {
    return trackRecord({ toValues, groups: { position: ['lat', 'lng'] } }, GATE)
}

test('a position that is only shown rounded is not saved, and an edited one is saved whole', () => {
    const rounded = { name: 'Door', lat: 51.51, lng: -0.02 }
    const moved = { ...GATE, lat: 52 }

    expect(openGate().toEdit(toValues(rounded), rounded)).toEqual({
        name: 'Door',
        seen: { name: 'Gate' },
    })
    expect(openGate().toEdit(toValues(moved), moved)).toEqual({
        lat: 52,
        lng: GATE.lng,
        seen: { lat: GATE.lat, lng: GATE.lng },
    })
})

test('a field that is typed back after a lost reply is still sent, and stays as typed', () => {
    const record = openGate()
    const renamed = { ...GATE, name: 'Door' }
    record.toEdit(toValues(renamed), renamed)

    expect(record.toEdit(toValues(GATE), GATE)).toMatchObject({ name: 'Gate' })
    record.setLatest(renamed)
    expect(record.listOutdated(toValues(GATE))).toEqual([])
    expect(record.listConflicts(GATE)).toEqual(['name'])
})
