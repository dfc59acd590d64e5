import type { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import type { ReplyOf } from '@wardline/domain/api/endpoint'
import type { Settings } from '../platform/context.ts'

/** Passkeys belong to this host name, and stop working if it changes. */
export function getRelyingPartyId({ publicUrl }: Settings): string {
    return new URL(publicUrl).hostname
}

/** Browsers and iOS name the site. Android names the certificate that signed the app. */
export function getTrustedOrigins({
    publicUrl,
    androidApp,
}: Settings): string[] {
    const androidOrigins = (androidApp?.fingerprints ?? []).map(
        (fingerprint) => {
            const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex')
            return `android:apk-key-hash:${digest.toString('base64url')}`
        },
    )
    return [publicUrl, ...androidOrigins]
}

export function getAndroidAssociation({
    androidApp,
}: Settings): ReplyOf<typeof passkeysApi.androidAssociation> {
    if (!androidApp) return []
    return [
        {
            relation: [
                'delegate_permission/common.handle_all_urls',
                'delegate_permission/common.get_login_creds',
            ],
            target: {
                namespace: 'android_app',
                package_name: androidApp.packageName,
                sha256_cert_fingerprints: [...androidApp.fingerprints],
            },
        },
    ]
}

export function getAppleAssociation({
    appleAppId,
}: Settings): ReplyOf<typeof passkeysApi.appleAssociation> {
    return { webcredentials: { apps: appleAppId ? [appleAppId] : [] } }
}
