import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { done } from '../api/fields.ts'
import { because } from '../api/problems.ts'
import { account, emailAddress } from './schemas.ts'

export const CODE = { digits: 8, minutes: 10, tries: 5 } as const

export const oneTimeCode = z
    .string()
    .overwrite((typed) =>
        typed.normalize('NFKC').replace(/[\s.\p{Pd}\p{Cf}]/gu, ''),
    )
    .refine(
        (code) => code.length === CODE.digits && /^\d+$/.test(code),
        because('notACode'),
    )

export const codeRequest = z.object({ email: emailAddress })
export const codeAnswer = codeRequest.extend({ code: oneTimeCode })

export const admission = z.object({ token: z.string(), account })
export type Admission = z.infer<typeof admission>

export const signInApi = {
    requestCode: endpoint({
        method: 'POST',
        path: '/api/sign-in/code',
        summary: 'Mail a one-time code. Every address gets the same answer',
        access: 'public',
        body: codeRequest,
        reply: done,
    }),
    verifyCode: endpoint({
        method: 'POST',
        path: '/api/sign-in',
        summary: 'Exchange a one-time code for a token',
        access: 'public',
        body: codeAnswer,
        reply: admission,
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
        reply: done,
    }),
}
