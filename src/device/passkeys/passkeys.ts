import type {
    AuthenticationResponseJSON,
    PublicKeyCredentialCreationOptionsJSON,
    PublicKeyCredentialRequestOptionsJSON,
    RegistrationResponseJSON,
} from '@simplewebauthn/browser'

/** Each ceremony returns null where the person cancelled it. */
export interface Passkeys {
    readonly supported: () => boolean
    readonly create: (
        options: PublicKeyCredentialCreationOptionsJSON,
    ) => Promise<RegistrationResponseJSON | null>
    readonly authenticate: (
        options: PublicKeyCredentialRequestOptionsJSON,
    ) => Promise<AuthenticationResponseJSON | null>
}
