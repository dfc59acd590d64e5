import { signInApi } from '@wardline/domain/accounts/signInApi'
import { handoverApi } from '@wardline/domain/alerts/handoverApi'
import { OK_REPLY } from '@wardline/domain/api/fields'
import type { FastifyInstance } from 'fastify'
import { takeOverAlert } from '../../alerts/handoverOperations.ts'
import { EMERGENCY, getToken, serve } from '../../http/serve.ts'
import { orNotFound } from '../../platform/httpError.ts'
import { hashToken } from '../../tokens/operations.ts'
import { getDeskCoverage, signOut } from './operations.ts'

export function handoverRoutes(app: FastifyInstance): void {
    const { context } = app

    serve(
        app,
        handoverApi.takeOver,
        ({ context, caller, params, body }) =>
            takeOverAlert(context, caller, params.alertId, body),
        EMERGENCY,
    )
    serve(app, handoverApi.coverage, ({ caller, request }) =>
        getDeskCoverage(context, caller, orNotFound(getToken(request))),
    )
    serve(app, signInApi.signOut, async ({ request }) => {
        await signOut(context, hashToken(orNotFound(getToken(request))))
        return OK_REPLY
    })
    serve(app, signInApi.signOutByHash, async ({ body }) => {
        await signOut(context, Buffer.from(body.tokenHash, 'hex'))
        return OK_REPLY
    })
}
