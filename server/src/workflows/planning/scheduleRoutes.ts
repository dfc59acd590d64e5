import { OK_REPLY } from '@wardline/domain/api/fields'
import { plansApi } from '@wardline/domain/plans/api'
import { closuresApi } from '@wardline/domain/plans/closures'
import { roundsApi } from '@wardline/domain/rounds/api'
import { coversApi } from '@wardline/domain/rounds/coversApi'
import { scheduleApi } from '@wardline/domain/rounds/scheduleApi'
import type { FastifyInstance } from 'fastify'
import { serve } from '../../http/serve.ts'
import { listRunnablePlans } from '../../plans/extraOperations.ts'
import { listCovers } from '../../rounds/coverOperations.ts'
import { listClosures } from '../../sites/closureOperations.ts'
import { getSite } from '../../sites/operations.ts'
import {
    addClosure,
    addCover,
    deleteClosure,
    endCover,
    reassignRound,
    runNow,
    setPaused,
} from './scheduleOperations.ts'

export function scheduleRoutes(app: FastifyInstance): void {
    const { context } = app
    const { db, clock } = context

    serve(app, plansApi.setPaused, async ({ caller, params, body }) => {
        await setPaused(context, caller, params.planId, body.paused)
        return OK_REPLY
    })

    serve(app, closuresApi.list, async ({ caller, params }) =>
        listClosures(
            db,
            await getSite(db, caller.orgId, params.siteId),
            clock.now(),
        ),
    )
    serve(app, closuresApi.add, ({ caller, params, body }) =>
        addClosure(context, caller, params.siteId, body),
    )
    serve(app, closuresApi.remove, async ({ caller, params }) => {
        await deleteClosure(context, caller, params.siteId, params.closureId)
        return OK_REPLY
    })

    serve(app, scheduleApi.runnablePlans, async ({ caller }) => ({
        plans: await listRunnablePlans(db, caller.orgId),
    }))
    serve(app, scheduleApi.runNow, ({ caller, body }) =>
        runNow(context, caller, body),
    )
    serve(app, roundsApi.reassign, ({ caller, params, body }) =>
        reassignRound(context, caller, params.roundId, body.assigneeIds),
    )

    serve(app, coversApi.list, ({ caller }) =>
        listCovers(db, caller.orgId, clock.now()),
    )
    serve(app, coversApi.add, ({ caller, body }) =>
        addCover(context, caller, body),
    )
    serve(app, coversApi.remove, async ({ caller, params }) => {
        await endCover(context, caller, params.coverId)
        return OK_REPLY
    })
}
