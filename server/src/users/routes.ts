import { usersApi } from '@wardline/domain/accounts/usersApi'
import { OK_REPLY } from '@wardline/domain/api/fields'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { inviteColleague, resendInvitation } from './invitationOperations.ts'
import { changeProfile, listColleagues } from './operations.ts'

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
    serve(app, usersApi.changeProfile, ({ caller, body }) =>
        changeProfile(db, caller, body),
    )
}
