import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { useServices } from '../../../context/ServicesContext'
import { NotePrompt } from '../NotePrompt'

interface AddNoteProps {
    readonly alertId: string
    /** A note that was begun stays open when this turns false. */
    readonly offered: boolean
}

export function AddNote({ alertId, offered }: AddNoteProps): ReactNode {
    const { t } = useTranslation()
    const { desk } = useServices()
    const [isWriting, setIsWriting] = useState(false)
    return (
        <>
            {offered && (
                <ActionButton
                    grow
                    kind="quiet"
                    icon="note-plus-outline"
                    label={t('alerts.actions.addNote')}
                    onPress={() => {
                        setIsWriting(true)
                    }}
                />
            )}
            {isWriting && (
                <NotePrompt
                    title={t('alerts.actions.addNote')}
                    label={t('alerts.noting.label')}
                    hint={t('alerts.noting.hint')}
                    actionLabel={t('common.save')}
                    onSave={(note) => desk.addNote(alertId, note)}
                    onDismiss={() => {
                        setIsWriting(false)
                    }}
                />
            )}
        </>
    )
}
