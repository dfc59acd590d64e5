import type { User } from '@wardline/domain/accounts/schemas'
import { type Profile, profile } from '@wardline/domain/accounts/usersApi'
import type { Edit } from '@wardline/domain/api/edits'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { ConflictDialog } from '../../components/forms/ConflictDialog'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { useRecordDraft } from '../../context/useRecordDraft'

interface ProfileEditorProps {
    readonly label: string
    readonly user: User
    readonly onRead: () => Promise<User | undefined>
    readonly onSave: (edit: Edit<Profile>) => Promise<void>
}

function ProfileDialog({
    label,
    user,
    onRead,
    onSave,
    onClose,
}: ProfileEditorProps & { readonly onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const draft = useRecordDraft(profile, {
        cached: user,
        read: onRead,
        toValues: ({ displayName, phone }) => ({
            displayName,
            phone: phone ?? '',
        }),
    })

    function save(): void {
        draft.submit((_whole, edit) => onSave(edit).then(onClose))
    }

    const labels = {
        displayName: t('account.profile.name'),
        phone: t('account.profile.phone'),
    }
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
            title={label}
            action={{
                label: t('common.save'),
                busy: draft.saving,
                onPress: save,
            }}
            error={draft.failure}
            dirty={draft.unsaved}
            onDismiss={onClose}
        >
            <TextField
                control={draft.control}
                name="displayName"
                label={labels.displayName}
                autoCapitalize="words"
                onSubmitEditing={save}
            />
            <TextField
                control={draft.control}
                name="phone"
                label={labels.phone}
                hint={t('account.profile.phoneHint')}
                inputMode="tel"
                onSubmitEditing={save}
            />
        </FormDialog>
    )
}

/** A button that opens someone's name and phone number for editing. */
export function ProfileEditor(props: ProfileEditorProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false)
    return (
        <>
            <ActionButton
                kind="tonal"
                icon="pencil-outline"
                label={props.label}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && (
                <ProfileDialog
                    {...props}
                    onClose={() => {
                        setIsOpen(false)
                    }}
                />
            )}
        </>
    )
}
