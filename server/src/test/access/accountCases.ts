import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { probesApi } from '@wardline/domain/api/probesApi'
import { takeSignInCode } from '../../../../testing/signInCode.ts'
import type { TenantFixture } from './tenantFixture.ts'
import { ADMINS, ANYONE, DESK, MEMBERS, route, SIGNED_IN } from './routeCase.ts'

const email = 'sam@elsewhere.example'
const ofNewUser = ({ ids }: TenantFixture) => ({
    params: { userId: ids.recruit },
})

export const accountCases = [
    route(probesApi.health, ANYONE),
    route(probesApi.ready, ANYONE),
    route(signInApi.requestCode, ANYONE, () => ({ body: { email } })),
    route(signInApi.verifyCode, ANYONE, async ({ testServer }) => ({
        body: { email, code: await takeSignInCode(testServer.mailbox, email) },
    })),
    route(signInApi.me, SIGNED_IN),
    route(passkeysApi.androidAssociation, ANYONE),
    route(passkeysApi.appleAssociation, ANYONE),
    route(passkeysApi.signInOptions, ANYONE),
    route(passkeysApi.signIn, ANYONE, async ({ people, authenticator }) => {
        const { challenge } = await people.patroller.call(
            passkeysApi.signInOptions,
        )
        return { body: authenticator.getAssertion(challenge) }
    }),
    route(passkeysApi.list, MEMBERS),
    route(passkeysApi.addOptions, MEMBERS),
    route(passkeysApi.add, MEMBERS, ({ unaddedPasskey }) => ({
        body: { name: 'Tablet', credential: unaddedPasskey },
    })),
    route(passkeysApi.remove, MEMBERS, ({ ids }) => ({
        params: { passkeyId: ids.passkey },
    })),
    route(usersApi.list, DESK),
    route(usersApi.invite, ADMINS, () => ({
        body: { email, displayName: 'Sam Whitlock', role: 'admin' as const },
    })),
    route(usersApi.resendInvitation, ADMINS, ofNewUser),
    route(usersApi.commitments, ADMINS, ofNewUser),
    route(usersApi.change, ADMINS, (fixture) => ({
        ...ofNewUser(fixture),
        body: { role: 'admin' as const },
    })),
    route(usersApi.deactivate, ADMINS, (fixture) => ({
        ...ofNewUser(fixture),
        body: {},
    })),
    route(usersApi.reactivate, ADMINS, ofNewUser),
    route(usersApi.changeProfile, MEMBERS, () => ({
        body: { pushEnabled: false },
    })),
    route(organisationApi.change, ADMINS, () => ({
        body: { name: 'Northgate', emergencyNumber: '112', lostContactMin: 9 },
    })),
    route(signInApi.signOutByHash, ANYONE, () => ({
        body: { tokenHash: '0'.repeat(64) },
    })),
    route(signInApi.signOut, SIGNED_IN),
]
