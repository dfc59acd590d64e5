import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { okReply } from '../api/fields.ts'
import { withProblem } from '../api/problems.ts'
import { account, emailAddress } from './schemas.ts'

export const SIGN_IN_CODE = { digits: 8, minutes: 10, tries: 5 } as const

export const oneTimeCode = z
    .string()
    .overwrite((typed) =>
        typed.normalize('NFKC').replace(/[\s.\p{Pd}\p{Cf}]/gu, ''),
    )
    .refine(
        (code) => code.length === SIGN_IN_CODE.digits && /^\d+$/.test(code),
        withProblem('notACode'),
    )

export const codeRequest = z.object({ email: emailAddress })
export const codeVerification = codeRequest.extend({ code: oneTimeCode })

export const signInResult = z.object({ token: z.string(), account })
export type SignInResult = z.infer<typeof signInResult>

export const signInApi = {
    requestCode: endpoint({
        method: 'POST',
        path: '/api/sign-in/code',
        summary: 'Mail a one-time code. Every address gets the same answer',
        access: 'public',
        body: codeRequest,
        reply: okReply,
    }),
    verifyCode: endpoint({
        method: 'POST',
        path: '/api/sign-in',
        summary: 'Exchange a one-time code for a token',
        access: 'public',
        body: codeVerification,
        reply: signInResult,
    }),
    me: endpoint({
        method: 'GET',
        path: '/api/me',
        summary: 'The account behind the token',
        access: 'signedIn',
        reply: account,
    }),
    signOut: endpoint({
        method: 'POST',
        path: '/api/sign-out',
        summary: 'End this token',
        access: 'signedIn',
        reply: okReply,
    }),
    signOutByHash: endpoint({
        method: 'POST',
        path: '/api/sign-out/by-hash',
        summary:
            'End the token with this SHA-256 hash, for a device that signed out offline and no longer holds it',
        access: 'public',
        body: z.object({ tokenHash: z.hex().length(64) }),
        reply: okReply,
    }),
}
