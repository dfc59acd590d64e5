import type { User } from '@wardline/domain/accounts/schemas'
import { profile } from '@wardline/domain/accounts/usersApi'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { FormDialog } from '../../components/forms/FormDialog'
import { TextField } from '../../components/forms/TextField'
import { useDraft } from '../../context/useDraft'

interface ProfileEditorProps {
    readonly label: string
    readonly user: User
    readonly onSave: (
        details: Pick<User, 'displayName' | 'phone'>,
    ) => Promise<void>
}

function ProfileDialog({
    label,
    user,
    onSave,
    onClose,
}: ProfileEditorProps & { readonly onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const draft = useDraft(profile, {
        displayName: user.displayName,
        phone: user.phone ?? '',
    })

    function save(): void {
        draft.submit((details) => onSave(details).then(onClose))
    }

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
                label={t('account.profile.name')}
                autoCapitalize="words"
                onSubmitEditing={save}
            />
            <TextField
                control={draft.control}
                name="phone"
                label={t('account.profile.phone')}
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
