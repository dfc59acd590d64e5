import { codeRequest, signInApi } from '@wardline/domain/accounts/signInApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { ErrorNotice } from '../../components/ErrorNotice'
import { TextField } from '../../components/forms/TextField'
import { useServices } from '../../context/ServicesContext'
import { useDraft } from '../../context/useDraft'
import { PasskeySignIn } from './PasskeySignIn'
import { AuthHeading } from './AuthHeading'

interface EmailFormProps {
    readonly email: string
    readonly onSent: (email: string) => void
}

export function EmailForm({ email, onSent }: EmailFormProps): ReactNode {
    const { t } = useTranslation()
    const { api } = useServices()
    const draft = useDraft(codeRequest, { email })

    function send(): void {
        draft.submit(async (body) => {
            await api.call(signInApi.requestCode, { body })
            onSent(body.email)
        })
    }

    return (
        <>
            <AuthHeading title={t('auth.title')} hint={t('auth.hint')} />
            <TextField
                control={draft.control}
                name="email"
                label={t('auth.email')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={send}
            />
            <ErrorNotice text={draft.failure} />
            <ActionButton
                icon="email-outline"
                label={t('auth.sendCode')}
                busy={draft.saving}
                onPress={send}
            />
            <PasskeySignIn />
        </>
    )
}
