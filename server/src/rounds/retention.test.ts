import { HOUR } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    reportOccurrence,
    startRound,
    walkRound,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { test } from '../test/scenario.ts'

const KEPT = [
    'rounds',
    'visits',
    'attempts',
    'round_steps',
    'track_points',
    'photos',
    'occurrences',
]

test('the database itself refuses to delete or rewrite the record', async ({
    testServer,
    firm,
}) => {
    const [submitted, incomplete] = [
        await planDepot(firm),
        await planDepot(firm),
    ]
    await planDepot(firm)
    await reportOccurrence(firm.guard, submitted.round)
    await walkRound(firm.guard, submitted.round)
    await startRound(firm.guard, incomplete.round)
    await testServer.advance(HOUR)

    const rewrite = (status: string, change: string) =>
        `update rounds set version = version + 1, ${change} where status = '${status}'`
    const statements = [
        ...KEPT.flatMap((table) => [
            `delete from ${table}`,
            `truncate ${table} cascade`,
        ]),
        rewrite('completed', "status = 'in_progress'"),
        rewrite(
            'completed',
            'ended_at = window_end, submitted_at = window_end',
        ),
        rewrite('completed', 'patroller_id = null'),
        rewrite('incomplete', "status = 'completed'"),
        rewrite('incomplete', "status = 'missed', synced_late_at = window_end"),
        rewrite('missed', "status = 'completed', synced_late_at = window_end"),
        rewrite('missed', 'withdrawn_at = window_end'),
        "update rounds set distance_m = 9 where status = 'completed'",
        "update visits set status = 'verified' where status = 'missed'",
        "update visits set status = 'pending' where status = 'missed'",
        "update visits set status = 'verified', attempt_id = (select id from attempts limit 1) where status = 'missed'",
        "update visits set status = 'missed', attempt_id = null where status = 'verified'",
        "delete from visits where status = 'missed'",
        "update attempts set outcome = 'failed'",
        'update track_points set lat = 0',
        "update photos set bytes = ''",
        "update occurrences set description = 'Nothing happened'",
        'update occurrences set deleted_at = at, step_id = gen_random_uuid()',
    ]

    const allowed = []
    for (const statement of statements) {
        const answer = await sql
            .raw(statement)
            .execute(testServer.db)
            .then(() => 'done', String)
        if (!answer.includes('is part of the audit record'))
            allowed.push([statement, answer])
    }
    expect(allowed).toEqual([])
})
