import { expect, test } from '@jest/globals'
import { screen, waitFor } from '@testing-library/react-native'
import { reportsApi } from '@wardline/domain/reports/api'
import { HOUR } from '@wardline/domain/time/units'
import { z } from 'zod'
import { openApp } from '../../test/openApp'
import { DEPOT, LONDON, NIGHT, PEOPLE, sampleRound } from '../../test/samples'

const late = sampleRound({
    status: 'completed',
    patroller: PEOPLE.patroller,
    startedAt: NIGHT,
    endedAt: NIGHT + HOUR / 2,
    syncedLateAt: NIGHT + 2 * HOUR,
})

const night = { first: '18:00', last: '06:00' }
const noMedians = { toAcknowledge: null, toResolve: null }

function scriptReport(completed: number) {
    return (server) => {
        server.on(reportsApi.choices, {
            clock: LONDON,
            night,
            sites: [{ ...DEPOT, clock: LONDON, night, deletedAt: null }],
            patrollers: [PEOPLE.patroller],
        })
        server.on(reportsApi.summary, {
            timeZones: ['Europe/London'],
            rounds: { completed, incomplete: 0, missed: 0 },
            visits: { verified: completed, skipped: 0, missed: 0 },
            days: [],
            mostMissed: [],
            ...Object.fromEntries(
                [
                    'completedWithSkips',
                    'syncedLate',
                    'notOver',
                    'cancellations',
                    'occurrences',
                    'photos',
                    'alerts',
                ].map((count) => [count, 0]),
            ),
            ...noMedians,
            emergencies: { count: 0, ...noMedians },
            routineAlerts: { count: 0, ...noMedians },
        })
        server.on(reportsApi.rounds, ({ query }) =>
            query.cursor
                ? { items: [{ ...late, name: 'Second page' }], next: null }
                : { items: [late], next: 'more' },
        )
        server.on(reportsApi.record, {
            round: late,
            path: [],
            attempts: [],
            messages: [],
            alerts: [],
        })
    }
}

test('with no round over, completion is a dash', async () => {
    await openApp('/reports', { role: 'operator', script: scriptReport(0) })

    expect(
        await screen.findByRole('button', { name: 'Completion: –' }),
    ).toBeOnTheScreen()
})

test('a figure opens its rows, and a row opens a record that shows both times of a late sync', async () => {
    const { user } = await openApp('/reports', {
        role: 'operator',
        script: scriptReport(2),
    })

    await user.press(
        await screen.findByRole('button', { name: 'Completion: 100%' }),
    )
    await user.press(await screen.findByText('Night perimeter'))

    expect(await screen.findByText('01:30:00')).toBeOnTheScreen()
    expect(screen.getByText('Synced late: received 03:00')).toBeOnTheScreen()
})

test('an export follows every page', async () => {
    const { user, devices } = await openApp('/reports', {
        role: 'operator',
        script: scriptReport(2),
    })
    await screen.findByRole('button', { name: 'Completion: 100%' })

    await user.press(
        screen.getByRole('button', { name: 'Export a table as CSV' }),
    )
    await user.press(await screen.findByText('2 rows'))

    await waitFor(() =>
        expect(devices.fileSharer.shareCsv).toHaveBeenCalledWith(
            'Rounds, All sites, 8–14 Jan 2027',
            expect.stringMatching(/Night perimeter.*Second page/s),
        ),
    )
})

test('an export with a row that this version cannot read is refused, not left short', async () => {
    const { user, devices, server } = await openApp('/reports', {
        role: 'operator',
        script: scriptReport(2),
    })
    await screen.findByRole('button', { name: 'Completion: 100%' })
    server.off(reportsApi.rounds)
    server.on(
        { ...reportsApi.rounds, reply: z.unknown() },
        { items: [late, { ...late, status: 'postponed' }], next: null },
    )

    await user.press(
        screen.getByRole('button', { name: 'Export a table as CSV' }),
    )
    await user.press(await screen.findByText('2 rows'))

    expect(await screen.findByText(/cannot show this/)).toBeOnTheScreen()
    expect(devices.fileSharer.shareCsv).not.toHaveBeenCalled()
})

test('an export that is too large is refused with advice, and nothing is handed over', async () => {
    const { user, devices } = await openApp('/reports', {
        role: 'operator',
        script: scriptReport(5001),
    })

    await user.press(await screen.findByRole('button', { name: /Export PDF/ }))

    expect(
        await screen.findByText(
            /more than 5,000 rows\. Choose a shorter range/,
        ),
    ).toBeOnTheScreen()
    expect(devices.fileSharer.sharePdf).not.toHaveBeenCalled()
})
