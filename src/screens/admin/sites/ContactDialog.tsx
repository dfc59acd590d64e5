import {
    contactRole,
    type SiteContact,
    siteContact,
} from '@wardline/domain/sites/contacts'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChoiceChips } from '../../../components/forms/ChoiceChips'
import { FormDialog } from '../../../components/forms/FormDialog'
import { TextField } from '../../../components/forms/TextField'
import { useDraft } from '../../../context/useDraft'

interface ContactDialogProps {
    readonly contact: SiteContact | undefined
    readonly onDone: (contact: SiteContact) => void
    readonly onDismiss: () => void
}

export function ContactDialog({
    contact,
    onDone,
    onDismiss,
}: ContactDialogProps): ReactNode {
    const { t } = useTranslation()
    const { control, submit, unsaved } = useDraft(
        siteContact,
        contact ?? { role: 'key_holder', name: '', number: '' },
    )
    const { field: role } = useController({ control, name: 'role' })
    return (
        <FormDialog
            title={t(contact ? 'calls.contacts.edit' : 'calls.contacts.add')}
            dirty={unsaved}
            action={{
                label: t('calls.contacts.done'),
                onPress: () => {
                    submit((parsed) => {
                        onDone(parsed)
                        return Promise.resolve()
                    })
                },
            }}
            onDismiss={onDismiss}
        >
            <ChoiceChips
                label={t('calls.contacts.role')}
                choices={contactRole.options.map((value) => ({
                    value,
                    label: t(`calls.roles.${value}`),
                }))}
                chosen={[role.value]}
                onPick={role.onChange}
            />
            <TextField
                control={control}
                name="name"
                label={t('calls.contacts.name')}
                autoCapitalize="words"
            />
            <TextField
                control={control}
                name="number"
                label={t('account.profile.phone')}
                inputMode="tel"
            />
        </FormDialog>
    )
}
