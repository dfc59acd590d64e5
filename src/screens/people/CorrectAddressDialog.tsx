import {
    type Colleague,
    invitation,
    usersApi,
} from '@wardline/domain/accounts/usersApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ConflictDialog } from '../../components/forms/ConflictDialog'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { useServices } from '../../context/ServicesContext'
import { useRecordDraft } from '../../context/useRecordDraft'
import { readPerson } from './peopleQueries'

const addressForm = invitation.pick({ email: true })

interface CorrectAddressDialogProps {
    readonly person: Colleague
    readonly onClose: () => void
}

export function CorrectAddressDialog({
    person,
    onClose,
}: CorrectAddressDialogProps): ReactNode {
    const { t } = useTranslation()
    const { api, queries, toast } = useServices()
    const draft = useRecordDraft(addressForm, {
        cached: person,
        read: () => readPerson(queries, person.id),
        toValues: ({ email }) => ({ email }),
    })

    function send(): void {
        const params = { userId: person.id }
        draft.submit(async ({ email }, body) => {
            // A change of address sends the invitation by itself.
            await (body.email
                ? api.call(usersApi.change, { params, body })
                : api.call(usersApi.resendInvitation, { params }))
            await queries.refresh(usersApi.list)
            toast(t('people.invited', { email }))
            onClose()
        })
    }

    const labels = { email: t('auth.email') }
    if (draft.conflict)
        return (
            <ConflictDialog
                conflict={draft.conflict}
                labels={labels}
                formats={{}}
            />
        )
    return (
        <FormDialog
            title={t('people.correctAddress')}
            text={t('people.correctAddressHint', { name: person.displayName })}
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
                name="email"
                label={labels.email}
                autoFocus
                inputMode="email"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                onSubmitEditing={send}
            />
        </FormDialog>
    )
}
