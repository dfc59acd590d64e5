import { usersApi } from '@wardline/domain/accounts/usersApi'
import type { FastifyInstance } from 'fastify'
import { serve } from '../../http/serve.ts'
import {
    changeColleague,
    deactivateColleague,
    getCommitments,
    reactivateColleague,
} from './operations.ts'

export function staffingRoutes(app: FastifyInstance): void {
    const { context } = app
    const { db } = context

    serve(app, usersApi.change, ({ caller: { orgId }, params, body }) =>
        changeColleague(context, { orgId, ...params }, body),
    )
    serve(app, usersApi.commitments, ({ caller: { orgId }, params }) =>
        getCommitments(db, { orgId, ...params }),
    )
    serve(app, usersApi.deactivate, ({ caller: { orgId }, params, body }) =>
        deactivateColleague(db, { orgId, ...params }, body),
    )
    serve(app, usersApi.reactivate, ({ caller: { orgId }, params }) =>
        reactivateColleague(context, { orgId, ...params }),
    )
}
