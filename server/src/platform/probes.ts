import { DONE } from '@wardline/domain/api/fields'
import { probesApi } from '@wardline/domain/api/probesApi'
import type { FastifyInstance } from 'fastify'
import { sql } from 'kysely'
import { Refusal } from './refusal.ts'
import { serve } from './serve.ts'

export function answerProbes(app: FastifyInstance): void {
    serve(app, probesApi.health, () => DONE)
    serve(app, probesApi.ready, () =>
        sql`select`.execute(app.context.db).then(
            () => DONE,
            () => Promise.reject(new Refusal(503, 'databaseAway')),
        ),
    )
}
