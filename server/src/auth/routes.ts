import { signInApi } from '@wardline/domain/accounts/signInApi'
import { DONE } from '@wardline/domain/api/fields'
import type { FastifyInstance } from 'fastify'
import { found } from '../platform/refusal.ts'
import { serve, tokenOf } from '../platform/serve.ts'
import { accountOf, signOut } from './operations.ts'

export function authRoutes(app: FastifyInstance): void {
    const { context } = app
    serve(app, signInApi.me, ({ caller }) => accountOf(context.db, caller))
    serve(app, signInApi.signOut, async ({ request }) => {
        await signOut(context.db, found(tokenOf(request)))
        return DONE
    })
}
