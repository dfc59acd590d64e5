import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { SectionTitle } from '../../../components/SectionTitle'
import type { QueryResult } from '../../../context/queryResult'
import { LogLines } from './LogLines'
import { NoteField, useNoteDraft } from './NoteField'

interface RoutineLogProps {
    readonly alert: Alert
    readonly details: QueryResult<AlertDetails>
}

/** A routine alert has no conversation, so its log is a section of its panel. */
export function RoutineLog({ alert, details }: RoutineLogProps): ReactNode {
    const { t } = useTranslation()
    const note = useNoteDraft(alert.id)
    return (
        <View className="gap-2">
            <SectionTitle>{t('workspace.log')}</SectionTitle>
            <LogLines alert={alert} details={details} />
            <ErrorNotice
                text={
                    note.error &&
                    t('workspace.noteNotSaved', { reason: note.error })
                }
            />
            <NoteField label={t('workspace.deskNote')} draft={note} />
        </View>
    )
}
