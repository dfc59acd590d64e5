import { beforeEach, expect, jest, test } from '@jest/globals'
import { NativeModules, Platform } from 'react-native'
import type * as Adapter from './phonePasskeys'

const isIos = Platform.OS === 'ios'
const ceremony = jest.fn<(request: string) => Promise<unknown>>()
NativeModules.Passkey = { create: ceremony, get: ceremony }
const { phonePasskeys } = jest.requireActual<typeof Adapter>('./phonePasskeys')

const CHALLENGE = { challenge: 'Y2hhbGxlbmdl', rpId: 'wardline.example' }
const INVITATION = {
    challenge: 'Y2hhbGxlbmdl',
    rp: { id: 'wardline.example', name: 'Wardline' },
    user: { id: 'dXNlcg', name: 'amara@example.com', displayName: 'Amara' },
    pubKeyCredParams: [{ type: 'public-key' as const, alg: -7 }],
}

/** Android answers with JSON text, and iOS with an object. */
function answerWith(credential: object) {
    ceremony.mockResolvedValueOnce(
        isIos ? credential : JSON.stringify(credential),
    )
}

function runVersion(ios: string, android: number) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(
        isIos ? ios : android,
    )
}

beforeEach(() => {
    runVersion('18.2', 35)
})

test('an old phone has no passkeys', () => {
    expect(phonePasskeys.supported()).toBe(true)
    runVersion('14.8', 27)
    expect(phonePasskeys.supported()).toBe(false)
})

test("the phone's answers are completed to what WebAuthn requires", async () => {
    const whole = {
        id: 'a2V5',
        rawId: 'a2V5',
        type: 'public-key',
        clientExtensionResults: {},
    }
    answerWith({
        id: 'a2V5',
        rawId: 'a2V5',
        response: { attestationObject: 'YXR0' },
    })
    expect(await phonePasskeys.create(INVITATION)).toEqual({
        ...whole,
        response: { attestationObject: 'YXR0' },
    })
    expect(JSON.parse(ceremony.mock.lastCall![0])).toEqual(INVITATION)

    answerWith({ id: 'a2V5', response: { signature: 'c2ln' } })
    expect(await phonePasskeys.authenticate(CHALLENGE)).toEqual({
        ...whole,
        response: { signature: 'c2ln' },
    })
    expect(JSON.parse(ceremony.mock.lastCall![0])).toEqual(CHALLENGE)
})

test.each(['UserCancelled', 'NoCredentials', 'TimedOut'])(
    '%s gives no passkey and no error',
    async (code) => {
        ceremony.mockRejectedValueOnce({ code })
        expect(await phonePasskeys.authenticate(CHALLENGE)).toBeNull()
    },
)

test('other refusals become errors, named as a browser names them', async () => {
    ceremony.mockRejectedValueOnce({
        code: 'BadConfiguration',
        message: 'RP ID cannot be validated.',
    })
    await expect(phonePasskeys.authenticate(CHALLENGE)).rejects.toThrow(
        'RP ID cannot be validated.',
    )
    ceremony.mockRejectedValueOnce({ code: 'CredentialAlreadyExists' })
    await expect(phonePasskeys.create(INVITATION)).rejects.toMatchObject({
        name: 'InvalidStateError',
    })
})
