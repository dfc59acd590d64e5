import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { OK_REPLY } from '@wardline/domain/api/fields'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { getLanguage } from '../platform/i18n.ts'
import { sendCode, signInWithCode } from './codeOperations.ts'
import { getAccount } from './operations.ts'
import {
    addPasskey,
    createRegistrationOptions,
    createSignInOptions,
    listPasskeys,
    removePasskey,
    signInWithPasskey,
} from './passkeyOperations.ts'
import { getAndroidAssociation, getAppleAssociation } from './relyingParty.ts'

export function authRoutes(app: FastifyInstance): void {
    const { context } = app
    const { db, settings } = context

    serve(app, signInApi.requestCode, async ({ body, request }) => {
        await sendCode(
            context,
            { email: body.email, ip: request.ip },
            getLanguage(request),
        )
        return OK_REPLY
    })
    serve(app, signInApi.verifyCode, ({ body, request }) =>
        signInWithCode(
            context,
            { email: body.email, ip: request.ip },
            body.code,
        ),
    )
    serve(app, signInApi.me, ({ caller }) => getAccount(db, caller))

    serve(app, passkeysApi.signInOptions, ({ request }) =>
        createSignInOptions(context, request.ip),
    )
    serve(app, passkeysApi.signIn, ({ body }) =>
        signInWithPasskey(context, body),
    )
    serve(app, passkeysApi.list, async ({ caller }) => ({
        passkeys: await listPasskeys(db, caller.id),
    }))
    serve(app, passkeysApi.addOptions, ({ caller }) =>
        createRegistrationOptions(context, caller.id),
    )
    serve(app, passkeysApi.add, ({ caller, body }) =>
        addPasskey(context, caller.id, body),
    )
    serve(app, passkeysApi.remove, async ({ caller, params }) => {
        await removePasskey(db, caller.id, params.passkeyId)
        return OK_REPLY
    })
    serve(app, passkeysApi.androidAssociation, () =>
        getAndroidAssociation(settings),
    )
    serve(app, passkeysApi.appleAssociation, () =>
        getAppleAssociation(settings),
    )
}
