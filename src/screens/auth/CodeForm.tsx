import { useMutation } from '@tanstack/react-query'
import {
    SIGN_IN_CODE,
    codeVerification,
    signInApi,
} from '@wardline/domain/accounts/signInApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { TextField } from '../../components/forms/TextField'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { useDraft } from '../../context/useDraft'
import { AuthHeading } from './AuthHeading'

interface CodeFormProps {
    readonly email: string
    readonly onChangeEmail: () => void
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
    const { t } = useTranslation()
    const { api, awaitedCode, session } = useServices()
    const draft = useDraft(codeVerification, { email, code: '' })
    const resend = useMutation({
        mutationFn: () => api.call(signInApi.requestCode, { body: { email } }),
        onSuccess: () => {
            awaitedCode.set(email)
            draft.form.reset()
        },
    })

    function signIn(): void {
        resend.reset()
        draft.submit(async (body) => {
            await session.signIn(await api.call(signInApi.verifyCode, { body }))
            awaitedCode.clear()
        })
    }

    return (
        <>
            <AuthHeading
                title={t('auth.codeTitle')}
                hint={t('auth.codeHint', {
                    email,
                    minutes: SIGN_IN_CODE.minutes,
                })}
            />
            <TextField
                control={draft.control}
                name="code"
                label={t('auth.code')}
                autoFocus
                inputMode="numeric"
                autoComplete="one-time-code"
                enterKeyHint="go"
                contentStyle={{
                    fontSize: 22,
                    letterSpacing: 4,
                    fontVariant: ['tabular-nums'],
                }}
                onSubmitEditing={signIn}
            />
            <ErrorNotice
                text={resend.isIdle ? draft.failure : resend.error?.message}
            />
            {resend.isSuccess && (
                <Notice
                    icon="email-check-outline"
                    tone="good"
                    text={t('auth.resent')}
                />
            )}
            <ActionButton
                label={t('auth.signIn')}
                busy={draft.saving}
                onPress={signIn}
            />
            <View className="flex-row flex-wrap">
                <ActionButton
                    grow
                    kind="quiet"
                    label={t('auth.resend')}
                    busy={resend.isPending}
                    onPress={() => {
                        resend.mutate()
                    }}
                />
                <ActionButton
                    grow
                    kind="quiet"
                    label={t('auth.otherAddress')}
                    onPress={onChangeEmail}
                />
            </View>
        </>
    )
}
