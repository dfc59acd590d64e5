import { MINUTE } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    startRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlerts, minute } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

const WAITING = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`

test.for([0, 1])(
    'a step locks the marker and then alerts by id, so while it waits for lock %i it holds no later one',
    async (place, { testServer, firm }) => {
        const { guard } = firm
        const { round } = await planDepot(firm)
        await startRound(guard, round)
        await testServer.advance(11 * MINUTE)
        const alertIds = (await getAlerts(firm)).map(({ id }) => id).sort()
        expect(alertIds).toHaveLength(2)
        const [first, ...later] = [
            sql`select from live_positions for no key update`,
            ...alertIds.map(
                (id) =>
                    sql`select from alerts where id = ${id} for no key update nowait`,
            ),
        ].slice(place)

        const { step } = await testServer.db
            .transaction()
            .execute(async (db) => {
                await first!.execute(db)
                const verifying = verifyVisit(
                    guard,
                    round,
                    1,
                    guard.newWrite(minute(4)),
                )
                await expect
                    .poll(
                        async () => (await WAITING.execute(testServer.db)).rows,
                    )
                    .toHaveLength(1)
                for (const lock of later) await lock.execute(db)
                return { step: verifying }
            })

        expect((await step).progress[0]).toBe('verified')
    },
)
