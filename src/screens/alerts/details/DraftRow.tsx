import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../../components/Icon'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { useSavedDraft } from '../../../context/useSavedDraft'
import { usePalette } from '../../../theme/paperThemes'
import { getResolutionDraftOptions } from '../NoteDialog'

interface DraftRowProps {
    readonly alertId: string
    readonly onPress: () => void
}

/** Reopens an unsaved resolution. */
export function DraftRow({ alertId, onPress }: DraftRowProps): ReactNode {
    const { t } = useTranslation()
    const { muted } = usePalette()
    const text = useSavedDraft(
        getResolutionDraftOptions(alertId),
    ).value.note.trim()
    if (!text) return null
    return (
        <ListRow
            leading={<IconDisc icon="pencil-outline" tone="warn" />}
            title={t('alerts.details.quoted', { text })}
            detail={t('alerts.drafts.resolution')}
            trailing={<Icon name="chevron-right" color={muted} />}
            onPress={onPress}
        />
    )
}
