import { OK_REPLY } from '@wardline/domain/api/fields'
import { probesApi } from '@wardline/domain/api/probesApi'
import type { ProblemCode } from '@wardline/domain/api/problems'
import type { FastifyInstance } from 'fastify'
import { HttpError } from '../platform/httpError.ts'
import { serve } from './serve.ts'

interface ReadinessCheck {
    readonly passes: () => Promise<boolean> | boolean
    readonly problem: ProblemCode
}

declare module 'fastify' {
    interface FastifyInstance {
        /** What `/ready` asks, in order. Concepts add theirs along with their routes. */
        readinessChecks: ReadinessCheck[]
    }
}

export function serveProbes(app: FastifyInstance): void {
    let pendingCheck: Promise<void> | undefined

    async function check(): Promise<void> {
        for (const { passes, problem } of app.readinessChecks)
            if (!(await passes())) throw new HttpError(503, problem)
    }

    app.decorate('readinessChecks', [])
    serve(app, probesApi.health, () => OK_REPLY)
    serve(app, probesApi.ready, async () => {
        // Anyone may ask, so callers share one check and cannot crowd the connections kept for emergencies.
        pendingCheck ??= check().finally(() => {
            pendingCheck = undefined
        })
        await pendingCheck
        return OK_REPLY
    })
}
