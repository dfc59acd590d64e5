import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../../components/Icon'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { useSavedDraft } from '../../../context/useSavedDraft'
import { usePalette } from '../../../theme/paperThemes'
import { getNoteDraftOptions, type NoteKind } from '../NoteDialog'

interface DraftRowProps {
    readonly kind: NoteKind
    readonly alertId: string
    readonly onOpenNote: (kind: NoteKind) => void
}

/** Reopens an unsaved note. */
export function DraftRow({
    kind,
    alertId,
    onOpenNote,
}: DraftRowProps): ReactNode {
    const { t } = useTranslation()
    const { muted } = usePalette()
    const text = useSavedDraft(
        getNoteDraftOptions(kind, alertId),
    ).value.note.trim()
    if (!text) return null
    return (
        <ListRow
            leading={<IconDisc icon="pencil-outline" tone="warn" />}
            title={t('alerts.details.quoted', { text })}
            detail={t(`alerts.drafts.${kind}`)}
            trailing={<Icon name="chevron-right" color={muted} />}
            onPress={() => {
                onOpenNote(kind)
            }}
        />
    )
}
