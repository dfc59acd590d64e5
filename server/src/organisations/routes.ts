import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { changeSettings } from './operations.ts'

export function organisationRoutes(app: FastifyInstance): void {
    serve(app, organisationApi.change, ({ caller, body }) =>
        changeSettings(app.context.db, caller.orgId, body),
    )
}
