import { useMutation } from '@tanstack/react-query'
import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { CaptionDivider } from '../../components/CaptionDivider'
import { ErrorNotice } from '../../components/ErrorNotice'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'

export function PasskeySignIn(): ReactNode {
    const { t } = useTranslation()
    const { api, devices, session } = useServices()
    const attempt = useMutation({
        mutationFn: async () => {
            const options = await api.call(passkeysApi.signInOptions)
            const proof = await devices.passkeys
                .authenticate(options)
                .catch((cause: unknown) => {
                    throw new Error(t('auth.passkeyFailed'), { cause })
                })
            if (!proof) return 'cancelled'
            await session.signIn(
                await api.call(passkeysApi.signIn, { body: proof }),
            )
            return 'signedIn'
        },
    })
    if (!devices.passkeys.supported()) return null

    return (
        <>
            <CaptionDivider>{t('auth.or')}</CaptionDivider>
            <ActionButton
                kind="outline"
                icon="fingerprint"
                label={t('auth.withPasskey')}
                busy={attempt.isPending}
                onPress={() => {
                    attempt.mutate()
                }}
            />
            <ErrorNotice text={attempt.error?.message} />
            {attempt.data === 'cancelled' && (
                <Notice
                    icon="information-outline"
                    tone="neutral"
                    text={t('auth.noPasskeyUsed')}
                />
            )}
        </>
    )
}
