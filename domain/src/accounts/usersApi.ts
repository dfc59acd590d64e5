import { z } from 'zod'
import { editOf } from '../api/edits.ts'
import { endpoint } from '../api/endpoint.ts'
import { okReply, id, instant, singleLineText, named } from '../api/fields.ts'
import { language } from '../locales/languages.ts'
import { roundSummary } from '../rounds/schemas.ts'
import { optionalPhoneNumber } from './phoneNumber.ts'
import { emailAddress, role, user } from './schemas.ts'

export const personName = singleLineText(1, 80)

export const profile = z.object({
    displayName: personName,
    phone: optionalPhoneNumber,
})
export type Profile = z.infer<typeof profile>

const profileChange = editOf(
    profile.extend({ pushEnabled: z.boolean(), language }),
)
export type ProfileChange = z.infer<typeof profileChange>

const colleagueChange = editOf(profile.extend({ role, email: emailAddress }))
export type ColleagueChange = z.infer<typeof colleagueChange>

/** `language` is that of the invitation. Left out, it is the inviter's. */
export const invitation = z.object({
    displayName: personName,
    email: emailAddress,
    role,
    language: language.optional(),
})
export type Invitation = z.infer<typeof invitation>

/** `joinedAt` is the first sign-in, and null while the invitation waits. */
export const colleague = user.extend({
    invitedAt: instant,
    joinedAt: instant.nullable(),
    /** Null once the mail server has accepted it. */
    invitationMail: z.enum(['queued', 'retrying', 'rejected']).nullable(),
})
export type Colleague = z.infer<typeof colleague>

/** What would be cut off or left unstaffed if someone were deactivated now. */
export const commitments = z.object({
    liveRounds: z.int(),
    liveEmergencies: z.int(),
    plansLeftWithNobody: z.array(named),
    /** Rounds that are theirs alone by reassignment, cover or request, which no plan shows. The first few are listed. */
    roundsLeftWithNobody: z.object({
        count: z.int(),
        first: z.array(roundSummary),
        last: roundSummary.nullable(),
    }),
})
export type Commitments = z.infer<typeof commitments>

const deactivation = z.object({
    evenIfLive: z.boolean().default(false),
    /** False keeps `evenIfLive` from covering an emergency, such as one that began after the commitments were read. */
    evenInEmergency: z.boolean().optional(),
})
export type Deactivation = z.infer<typeof deactivation>

const params = z.object({ userId: id })

export const usersApi = {
    list: endpoint({
        method: 'GET',
        path: '/api/users',
        summary: 'Everyone in the organisation, deactivated people included',
        access: 'desk',
        reply: z.object({ users: z.array(colleague) }),
    }),
    invite: endpoint({
        method: 'POST',
        path: '/api/users',
        summary: 'Add someone and mail them an invitation',
        access: 'admin',
        body: invitation,
        reply: colleague,
    }),
    resendInvitation: endpoint({
        method: 'POST',
        path: '/api/users/:userId/invitation',
        summary: 'Mail the invitation again',
        access: 'admin',
        params,
        reply: okReply,
    }),
    change: endpoint({
        method: 'PATCH',
        path: '/api/users/:userId',
        summary:
            'Change a name, phone number or role. Before the first sign-in, a new address gets a new invitation',
        access: 'admin',
        params,
        body: colleagueChange,
        reply: colleague,
    }),
    commitments: endpoint({
        method: 'GET',
        path: '/api/users/:userId/commitments',
        summary: 'What deactivating someone would cut off or leave unstaffed',
        access: 'admin',
        params,
        reply: commitments,
    }),
    deactivate: endpoint({
        method: 'POST',
        path: '/api/users/:userId/deactivate',
        summary: 'End someone’s access at once',
        access: 'admin',
        params,
        body: deactivation,
        reply: colleague,
    }),
    reactivate: endpoint({
        method: 'POST',
        path: '/api/users/:userId/reactivate',
        summary: 'Let a deactivated person sign in again',
        access: 'admin',
        params,
        reply: colleague,
    }),
    changeProfile: endpoint({
        method: 'PATCH',
        path: '/api/me',
        summary:
            'Change your own name, phone number, notifications or language',
        access: 'member',
        body: profileChange,
        reply: user,
    }),
}
