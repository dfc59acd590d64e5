import { jest } from '@jest/globals'
import { act } from '@testing-library/react-native'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { applyStart } from '@wardline/domain/rounds/transitions'
import type { Method } from '@wardline/domain/sites/schemas'
import type { PhoneState } from '../../dev/app/phone/simulatedPhone'
import { findControl } from './controls'
import { openApp } from './openApp'
import { NIGHT, PEOPLE, sampleRound } from './samples'

export function startedRound(
    stops?: Record<string, Method[]>,
    changes: Partial<Round> = {},
): Round {
    return applyStart(sampleRound(changes, stops), PEOPLE.patroller, NIGHT)
}

/** A patroller's phone that has read these rounds. Nothing that it writes gets through, so all of it stays in the outbox. */
export async function openPatrolApp(
    address: string,
    rounds: Round[],
    { script, ...options }: Parameters<typeof openApp>[1] = {},
) {
    const app = await openApp(address, {
        role: 'patroller',
        script: (server) => {
            server.on(roundsApi.today, { rounds })
            script?.(server)
        },
        ...options,
    })
    const wait = (milliseconds: number) =>
        act(() => jest.advanceTimersByTimeAsync(milliseconds))
    return {
        ...app,
        wait,
        press: async (label: string | RegExp, role = 'button') => {
            await app.user.press(await findControl(role, label))
        },
        change: async (state: Partial<PhoneState>) => {
            await act(async () => app.phone.setState(state))
            await wait(100)
        },
        queued: (kind: string) =>
            app.services.outbox.store
                .getState()
                .items.filter((item) => item.kind === kind)
                .map(({ payload }) => payload),
        /** Returns a function that frees it again. */
        fillDisk: () => {
            const writing = jest
                .spyOn(app.devices.storage, 'setItem')
                .mockRejectedValue(new Error('SQLITE_FULL'))
            return () => writing.mockRestore()
        },
    }
}
