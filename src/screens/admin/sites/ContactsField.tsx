import { formatCallee } from '@wardline/domain/alerts/logText'
import {
    MAX_SITE_CONTACTS,
    type SiteContact,
} from '@wardline/domain/sites/contacts'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { IconAction } from '../../../components/IconAction'
import { TitledPanel } from '../shared/TitledPanel'
import { ContactDialog } from './ContactDialog'
import { ContactRow } from './ContactRow'

interface ContactsFieldProps {
    readonly value: readonly SiteContact[]
    readonly error?: string
    readonly onChange: (contacts: SiteContact[]) => void
}

export function ContactsField({
    value: contacts,
    error,
    onChange,
}: ContactsFieldProps): ReactNode {
    const { t } = useTranslation()
    // One past the last, for a new contact.
    const [editedIndex, setEditedIndex] = useState<number | null>(null)

    function replace(index: number, ...replacement: SiteContact[]): void {
        onChange([
            ...contacts.slice(0, index),
            ...replacement,
            ...contacts.slice(index + 1),
        ])
        setEditedIndex(null)
    }

    return (
        <TitledPanel title={t('calls.contacts.title')}>
            <View>
                {contacts.map((contact, index) => (
                    <View
                        key={`${index} ${contact.number}`}
                        className="-mr-3 flex-row items-center gap-2"
                    >
                        <View className="flex-1">
                            <ContactRow
                                contact={contact}
                                onPress={() => {
                                    setEditedIndex(index)
                                }}
                            />
                        </View>
                        <IconAction
                            icon="close"
                            size={20}
                            label={t('calls.contacts.remove', {
                                contact: formatCallee(t, contact),
                            })}
                            onPress={() => {
                                replace(index)
                            }}
                        />
                    </View>
                ))}
                <FieldHelperText
                    error={error}
                    hint={t('calls.contacts.hint', { max: MAX_SITE_CONTACTS })}
                />
            </View>
            {contacts.length < MAX_SITE_CONTACTS && (
                <ActionButton
                    kind="outline"
                    icon="plus"
                    label={t('calls.contacts.add')}
                    onPress={() => {
                        setEditedIndex(contacts.length)
                    }}
                />
            )}
            {editedIndex !== null && (
                <ContactDialog
                    contact={contacts[editedIndex]}
                    onDone={(contact) => {
                        replace(editedIndex, contact)
                    }}
                    onDismiss={() => {
                        setEditedIndex(null)
                    }}
                />
            )}
        </TitledPanel>
    )
}
