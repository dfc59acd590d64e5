import { usersApi } from '@wardline/domain/accounts/usersApi'
import { OK_REPLY } from '@wardline/domain/api/fields'
import type { FastifyInstance } from 'fastify'
import { serve } from '../platform/serve.ts'
import { inviteColleague, resendInvitation } from './invitations.ts'
import { changeProfile, listColleagues } from './operations.ts'
import {
    changeColleague,
    getCommitments,
    deactivateColleague,
    reactivateColleague,
} from './staffing.ts'

export function userRoutes(app: FastifyInstance): void {
    const { context } = app
    const { db } = context

    serve(app, usersApi.list, async ({ caller }) => ({
        users: await listColleagues(db, caller.orgId),
    }))
    serve(app, usersApi.invite, ({ caller, body }) =>
        inviteColleague(context, caller, body),
    )
    serve(app, usersApi.resendInvitation, async ({ caller, params }) => {
        await resendInvitation(context, caller.orgId, params.userId)
        return OK_REPLY
    })
    serve(app, usersApi.change, ({ caller: { orgId }, params, body }) =>
        changeColleague(db, { orgId, ...params }, body),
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
    serve(app, usersApi.changeProfile, ({ caller, body }) =>
        changeProfile(db, caller, body),
    )
}
