import { jest } from '@jest/globals'
import { act } from '@testing-library/react-native'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert, TimelineEntry } from '@wardline/domain/alerts/schemas'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { deskApi } from '@wardline/domain/rounds/deskApi'
import type { Round } from '@wardline/domain/rounds/schemas'
import { sitesApi } from '@wardline/domain/sites/api'
import { trackingApi } from '@wardline/domain/tracking/api'
import type { LivePosition } from '@wardline/domain/tracking/schemas'
import { openApp } from './openApp'

interface OfficeData {
    readonly alerts?: Alert[]
    readonly timeline?: TimelineEntry[]
    readonly rounds?: Round[]
    readonly positions?: LivePosition[]
}

export const advanceTime = (milliseconds: number) =>
    act(() => jest.advanceTimersByTimeAsync(milliseconds))

/** Opens an operator's screen, live, on a server that holds this data. */
export async function openOffice(
    address: string,
    {
        alerts = [],
        timeline = [],
        rounds = [],
        positions = [],
    }: OfficeData = {},
) {
    const latest = new Map(alerts.map((alert) => [alert.id, alert]))
    const opened = await openApp(address, {
        role: 'operator',
        script: ({ on }) => {
            on(messagesApi.unread, { unread: 0 })
            on(deskApi.overview, { activity: [] })
            on(deskApi.patrollers, { patrollers: [] })
            on(sitesApi.list, { sites: [] })
            on(usersApi.list, { users: [] })
            on(trackingApi.read, { path: [] })
            on(roundsApi.board, { rounds, cancelled: [], positions })
            on(roundsApi.read, ({ params }) =>
                rounds.find(({ id }) => id === params.roundId),
            )
            on(alertsApi.counts, {
                open: alerts.length,
                acknowledged: 0,
                resolved: 0,
            })
            on(alertsApi.current, () => ({ alerts: [...latest.values()] }))
            on(alertsApi.shown, ({ params }) => latest.get(params.alertId))
            on(alertsApi.read, ({ params }) => ({
                alert: latest.get(params.alertId),
                timeline,
                trail: [],
                patrollerPhone: '+447700900123',
                siteContacts: latest.get(params.alertId)?.site
                    ? [
                          {
                              role: 'key_holder',
                              name: 'Dana Holt',
                              number: '07700900456',
                          },
                      ]
                    : [],
                siteAddress: '14 Quay Road',
                siteInstructions: 'Send the mobile unit to gate B.',
            }))
        },
    })
    await act(() =>
        opened.server.emit({ type: 'snapshot', now: Date.now(), alerts }),
    )
    await advanceTime(200)

    async function publish(alert: Alert) {
        latest.set(alert.id, alert)
        await act(() => opened.server.emit({ type: 'alert.updated', alert }))
        await advanceTime(200)
    }
    return { ...opened, publish }
}
