import { z } from 'zod'
import { endpoint } from '../api/endpoint.ts'
import { done } from '../api/fields.ts'
import { account } from './schemas.ts'

export const admission = z.object({ token: z.string(), account })
export type Admission = z.infer<typeof admission>

export const signInApi = {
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
