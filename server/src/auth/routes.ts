import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { OK_REPLY } from '@wardline/domain/api/fields'
import type { FastifyInstance } from 'fastify'
import { orNotFound } from '../platform/httpError.ts'
import { serve, tokenOf } from '../platform/serve.ts'
import { languageOf } from '../platform/wording.ts'
import { sendCode, signInWithCode } from './codes.ts'
import { accountOf, signOut } from './operations.ts'
import {
    addPasskey,
    listPasskeys,
    optionsToAdd,
    optionsToSignIn,
    removePasskey,
    signInWithPasskey,
} from './passkeys.ts'
import { androidAssociation, appleAssociation } from './relyingParty.ts'

export function authRoutes(app: FastifyInstance): void {
    const { context } = app
    const { db, settings } = context

    serve(app, signInApi.requestCode, async ({ body, request }) => {
        await sendCode(
            context,
            { email: body.email, network: request.ip },
            languageOf(request),
        )
        return OK_REPLY
    })
    serve(app, signInApi.verifyCode, ({ body, request }) =>
        signInWithCode(
            context,
            { email: body.email, network: request.ip },
            body.code,
        ),
    )
    serve(app, signInApi.me, ({ caller }) => accountOf(db, caller))
    serve(app, signInApi.signOut, async ({ request }) => {
        await signOut(db, orNotFound(tokenOf(request)))
        return OK_REPLY
    })

    serve(app, passkeysApi.signInOptions, ({ request }) =>
        optionsToSignIn(context, request.ip),
    )
    serve(app, passkeysApi.signIn, ({ body }) =>
        signInWithPasskey(context, body),
    )
    serve(app, passkeysApi.list, async ({ caller }) => ({
        passkeys: await listPasskeys(db, caller.id),
    }))
    serve(app, passkeysApi.addOptions, ({ caller }) =>
        optionsToAdd(context, caller.id),
    )
    serve(app, passkeysApi.add, ({ caller, body }) =>
        addPasskey(context, caller.id, body),
    )
    serve(app, passkeysApi.remove, async ({ caller, params }) => {
        await removePasskey(db, caller.id, params.passkeyId)
        return OK_REPLY
    })
    serve(app, passkeysApi.androidAssociation, () =>
        androidAssociation(settings),
    )
    serve(app, passkeysApi.appleAssociation, () => appleAssociation(settings))
}
