import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { okReply, id, instant, singleLineText } from '../api/fields.ts'
import { signInResult } from './signInApi.ts'

export const passkey = z.object({
    id,
    name: z.string(),
    createdAt: instant,
    usedAt: instant.nullable(),
})
export type Passkey = z.infer<typeof passkey>

// WebAuthn's JSON forms, as far as we read them. The phone or browser makes and consumes the rest.
const bytes = z.string().regex(/^[\w-]+$/)
const publicKey = z.literal('public-key')
const credential = z.object({
    id: bytes.max(1400),
    rawId: bytes,
    type: publicKey,
})

export const passkeyName = z.object({ name: singleLineText(1, 60) })

export const newPasskey = passkeyName.extend({
    credential: credential.extend({
        response: z.object({ clientDataJSON: bytes, attestationObject: bytes }),
    }),
})
export type NewPasskey = z.infer<typeof newPasskey>

export const passkeyAssertion = credential.extend({
    response: z.object({
        clientDataJSON: bytes,
        authenticatorData: bytes,
        signature: bytes,
    }),
})
export type PasskeyAssertion = z.infer<typeof passkeyAssertion>

export const passkeysApi = {
    signInOptions: endpoint({
        method: 'POST',
        path: '/api/sign-in/passkey/options',
        summary: 'A challenge for any passkey to sign',
        access: 'public',
        reply: z.looseObject({ challenge: bytes }),
    }),
    signIn: endpoint({
        method: 'POST',
        path: '/api/sign-in/passkey',
        summary: 'Exchange a signed challenge for a token',
        access: 'public',
        body: passkeyAssertion,
        reply: signInResult,
    }),
    list: endpoint({
        method: 'GET',
        path: '/api/me/passkeys',
        summary: 'Your passkeys',
        access: 'member',
        reply: z.object({ passkeys: z.array(passkey) }),
    }),
    addOptions: endpoint({
        method: 'POST',
        path: '/api/me/passkeys/options',
        summary: 'What a device needs to make a passkey',
        access: 'member',
        reply: z.looseObject({
            challenge: bytes,
            rp: z.object({ name: z.string(), id: z.string().optional() }),
            user: z.object({
                id: bytes,
                name: z.string(),
                displayName: z.string(),
            }),
            pubKeyCredParams: z.array(
                z.object({ alg: z.int(), type: publicKey }),
            ),
        }),
    }),
    add: endpoint({
        method: 'POST',
        path: '/api/me/passkeys',
        summary: 'Keep the passkey that a device made',
        access: 'member',
        body: newPasskey,
        reply: passkey,
    }),
    remove: endpoint({
        method: 'DELETE',
        path: '/api/me/passkeys/:passkeyId',
        summary: 'Remove one of your passkeys',
        access: 'member',
        params: z.object({ passkeyId: id }),
        reply: okReply,
    }),
    androidAssociation: endpoint({
        method: 'GET',
        path: '/.well-known/assetlinks.json',
        summary: 'The Android app that may use this site’s passkeys',
        access: 'public',
        reply: z.array(
            z.object({
                relation: z.array(z.string()),
                target: z.object({
                    namespace: z.literal('android_app'),
                    package_name: z.string(),
                    sha256_cert_fingerprints: z.array(z.string()),
                }),
            }),
        ),
    }),
    appleAssociation: endpoint({
        method: 'GET',
        path: '/.well-known/apple-app-site-association',
        summary: 'The iOS app that may use this site’s passkeys',
        access: 'public',
        reply: z.object({
            webcredentials: z.object({ apps: z.array(z.string()) }),
        }),
    }),
}
