import {
    type Colleague,
    invitation,
    usersApi,
} from '@wardline/domain/accounts/usersApi'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceChips } from '../../components/forms/ChoiceChips'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { SectionTitle } from '../../components/SectionTitle'
import { useServices } from '../../context/ServicesContext'
import { useDraft } from '../../context/useDraft'
import { useMembership } from '../../context/useMembership'
import { LANGUAGE_NAMES } from '../../i18n/languageNames'
import { RoleChoices } from './RoleChoices'

interface InviteDialogProps {
    readonly onInvited: (colleague: Colleague) => void
    readonly onClose: () => void
}

export function InviteDialog({
    onInvited,
    onClose,
}: InviteDialogProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries, toast } = useServices()
    const { user } = useMembership()
    const draft = useDraft(invitation, {
        displayName: '',
        email: '',
        role: 'patroller',
        language: user.language,
    })
    const [role, language] = useWatch({
        control: draft.control,
        name: ['role', 'language'],
    })

    function send(): void {
        draft.submit(async (body) => {
            const colleague = await api.call(usersApi.invite, { body })
            await queries.refresh(usersApi.list)
            toast(t('people.invited', { email: colleague.email }))
            onInvited(colleague)
            onClose()
        })
    }

    return (
        <FormDialog
            title={t('people.invite')}
            text={t('people.inviteHint')}
            action={{
                label: t('people.sendInvitation'),
                busy: draft.saving,
                onPress: send,
            }}
            error={draft.failure}
            dirty={draft.unsaved}
            onDismiss={onClose}
        >
            <TextField
                control={draft.control}
                name="displayName"
                label={t('account.profile.name')}
                autoFocus
                autoCapitalize="words"
                autoComplete="off"
            />
            <TextField
                control={draft.control}
                name="email"
                label={t('auth.email')}
                inputMode="email"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
            />
            <SectionTitle>{t('people.role')}</SectionTitle>
            <RoleChoices
                chosen={role}
                onPick={(picked) => {
                    draft.form.setValue('role', picked)
                }}
            />
            <SectionTitle>{t('people.inviteLanguage')}</SectionTitle>
            <ChoiceChips
                label={t('people.inviteLanguage')}
                choices={LANGUAGE_NAMES}
                chosen={[language]}
                onPick={(picked) => {
                    draft.form.setValue('language', picked)
                }}
            />
        </FormDialog>
    )
}
