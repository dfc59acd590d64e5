import { usersApi } from '@wardline/domain/accounts/usersApi'
import type { FastifyInstance } from 'fastify'
import { serve } from '../platform/serve.ts'
import { changeProfile, listColleagues } from './operations.ts'

export function userRoutes(app: FastifyInstance): void {
    const { db } = app.context
    serve(app, usersApi.list, async ({ caller }) => ({
        users: await listColleagues(db, caller.orgId),
    }))
    serve(app, usersApi.changeProfile, ({ caller, body }) =>
        changeProfile(db, caller, body),
    )
}
