import { passkeyName, passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { useServices } from '../../context/ServicesContext'
import { useDraft } from '../../context/useDraft'

interface AddPasskeyDialogProps {
    readonly onClose: () => void
}

export function AddPasskeyDialog({
    onClose,
}: AddPasskeyDialogProps): ReactNode {
    const { t } = useTranslation()
    const { api, devices, queries, toast } = useServices()
    const draft = useDraft(passkeyName, { name: '' })

    function throwCreateError(cause: unknown): never {
        const alreadyExists =
            cause instanceof Error && cause.name === 'InvalidStateError'
        throw new Error(
            t(
                alreadyExists
                    ? 'account.passkeys.alreadyHere'
                    : 'account.passkeys.failed',
            ),
            { cause },
        )
    }

    function create(): void {
        draft.submit(async ({ name }) => {
            const options = await api.call(passkeysApi.addOptions)
            const credential = await devices.passkeys
                .create(options)
                .catch(throwCreateError)
            if (!credential) throw new Error(t('account.passkeys.cancelled'))
            await api.call(passkeysApi.add, { body: { name, credential } })
            await queries.refresh(passkeysApi.list)
            toast(t('account.passkeys.added'))
            onClose()
        })
    }

    return (
        <FormDialog
            title={t('account.passkeys.add')}
            text={t('account.passkeys.addHint')}
            action={{
                label: t('account.passkeys.create'),
                busy: draft.saving,
                onPress: create,
            }}
            error={draft.failure}
            dirty={draft.unsaved}
            onDismiss={onClose}
        >
            <TextField
                control={draft.control}
                name="name"
                label={t('account.passkeys.name')}
                hint={t('account.passkeys.nameHint')}
                autoFocus
                onSubmitEditing={create}
            />
        </FormDialog>
    )
}
