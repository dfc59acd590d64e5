import { findCheckpoint } from '@wardline/domain/rounds/attempts'
import { SECOND } from '@wardline/domain/time/units'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { IconName } from '../../components/Icon'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'
import type { OutboxItem } from '../../services/patroller/outbox/storedItem'
import {
    getPhotoIds,
    type ItemGroup,
    getThreadId,
} from '../../services/patroller/outbox/writes'

const ICONS: Record<OutboxItem['kind'], IconName> = {
    start: 'play',
    verify: 'map-marker-check-outline',
    skip: 'debug-step-over',
    wrongTag: 'nfc-variant-off',
    submit: 'flag-checkered',
    track: 'map-marker-path',
    reportOccurrence: 'alert-outline',
    editOccurrence: 'pencil-outline',
    deleteOccurrence: 'trash-can-outline',
    sendMessage: 'message-text-outline',
    editMessage: 'pencil-outline',
    deleteMessage: 'trash-can-outline',
}

export interface ItemGroupLabels {
    readonly icon: IconName
    readonly title: string
    readonly detail: string
}

/** The icon, title and detail that the sync screen shows for a group of outbox items. */
export function useItemGroupLabels(): (group: ItemGroup) => ItemGroupLabels {
    const { t } = useTranslation()
    const formats = useFormats()
    const now = useNow(10 * SECOND)
    const rounds = useStore(useServices().outbox.store, (state) => state.rounds)

    function formatSubject(group: ItemGroup): string | undefined {
        const [item] = group
        const round = rounds[getThreadId(item)]
        if ('checkpointId' in item.payload)
            return (
                round && findCheckpoint(round, item.payload.checkpointId)?.name
            )
        if ('category' in item.payload)
            return t(`common.categories.${item.payload.category}`)
        if (item.kind !== 'track') return round?.name
        const points = group.flatMap((chunk) =>
            chunk.kind === 'track' ? chunk.payload.points : [],
        )
        return t('sync.points', { count: points.length })
    }

    return (group) => {
        const [item] = group
        const clock = rounds[getThreadId(item)]?.clock
        const count = getPhotoIds(item).length
        return {
            icon: ICONS[item.kind],
            title: t(`sync.kinds.${item.kind}`),
            detail: [
                clock
                    ? formats.time(item.at, clock)
                    : formats.ago(now - item.at),
                formatSubject(group),
                count > 0 && t('sync.photos', { count }),
                item.capture.unverified && t('common.timeUnverified'),
            ]
                .filter(Boolean)
                .join(' · '),
        }
    }
}
