import { expect, jest, test } from '@jest/globals'
import { metresBetween, offsetPoint } from '@wardline/domain/geo/distance'
import type { Fix } from '@wardline/domain/geo/position'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import {
    getDistanceWalked,
    shouldRecordFix,
} from '@wardline/domain/tracking/track'
import { DEPOT } from '../../../src/test/samples'
import { simulatedLocator } from '../standIns/simulatedLocator'
import { createSimulatedPhone } from './simulatedPhone'
import { walkTo } from './walkTo'

test('a walk of 200 m is measured as one', () => {
    jest.useFakeTimers()
    const phone = createSimulatedPhone({ point: DEPOT })
    const route: Fix[] = []
    simulatedLocator(phone).watch((fix) => {
        if (shouldRecordFix(route.at(-1) ?? null, fix)) route.push(fix)
    })
    jest.advanceTimersByTime(1)

    walkTo(phone, offsetPoint(DEPOT, 200, 90))
    jest.advanceTimersByTime(MINUTE)

    expect(getDistanceWalked(route)).toBe(200)
})

test('a phone that is put somewhere else stops walking', () => {
    jest.useFakeTimers()
    const phone = createSimulatedPhone({ point: DEPOT })
    walkTo(phone, offsetPoint(DEPOT, 200, 90))
    jest.advanceTimersByTime(SECOND)

    phone.setState({ point: DEPOT })
    jest.advanceTimersByTime(MINUTE)

    expect(metresBetween(phone.getState().point!, DEPOT)).toBe(0)
})
