import type { SiteClock } from '@wardline/domain/time/siteClock'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import {
    ALERT_TYPE_STYLES,
    CATEGORY_ICONS,
    type StatusStyle,
    SEVERITY_STYLES,
    ROUND_STATUS_STYLES,
    SYNCED_LATE_STYLE,
    VISIT_STATUS_STYLES,
} from '../../components/statusStyles'
import { IconDisc } from '../../components/IconDisc'
import { StoredPhoto } from '../../components/photos/StoredPhoto'
import { StatusChip } from '../../components/StatusChip'
import { AppText } from '../../components/AppText'
import { useFormats } from '../../i18n/formats'
import type {
    RecordEntry,
    RecordEntryKind,
} from '../../services/reports/recordEntries'
import { usePalette } from '../../theme/paperThemes'

interface RecordEntryRowProps {
    readonly entry: RecordEntry
    readonly clock: SiteClock
    readonly isLast: boolean
}

export function getRecordEntryStyle(kind: RecordEntryKind): StatusStyle {
    if ('displayStatus' in kind) return ROUND_STATUS_STYLES[kind.displayStatus]
    if ('visit' in kind)
        return kind.visit === 'failed'
            ? { icon: 'close', tone: 'bad' }
            : VISIT_STATUS_STYLES[kind.visit]
    if ('pause' in kind) return { icon: 'run-fast', tone: 'primary' }
    if ('category' in kind)
        return {
            icon: CATEGORY_ICONS[kind.category],
            tone: SEVERITY_STYLES[kind.severity].tone,
        }
    return 'alert' in kind
        ? ALERT_TYPE_STYLES[kind.alert]
        : { icon: 'message-text-outline', tone: 'neutral' }
}

export function RecordEntryRow({
    entry: { at, kind, title, details, quote, caution, pictures = [] },
    clock,
    isLast,
}: RecordEntryRowProps): ReactNode {
    const { hairline } = usePalette()
    const { exactTime } = useFormats()
    return (
        <View role="listitem" className="flex-row gap-3">
            <View className="items-center">
                <IconDisc {...getRecordEntryStyle(kind)} />
                {!isLast && (
                    <View
                        className="my-1 w-px flex-1"
                        style={{ backgroundColor: hairline }}
                    />
                )}
            </View>
            <View className="flex-1 items-start gap-1 pb-5">
                <View className="w-full flex-row items-baseline gap-2">
                    <AppText variant="titleSmall" style={{ flex: 1 }}>
                        {title}
                    </AppText>
                    <AppText variant="bodySmall" tone="neutral" tabular>
                        {exactTime(at, clock)}
                    </AppText>
                </View>
                {details ? (
                    <AppText
                        variant="bodySmall"
                        tone="neutral"
                        style={{ width: '100%' }}
                    >
                        {details}
                    </AppText>
                ) : null}
                {quote ? (
                    <AppText style={{ width: '100%' }}>{quote}</AppText>
                ) : null}
                {caution ? (
                    <StatusChip {...SYNCED_LATE_STYLE} label={caution} />
                ) : null}
                <View className="w-full flex-row gap-2">
                    {pictures.map(({ photoId, caption }) => (
                        <View
                            key={photoId}
                            className="max-w-56 flex-1 gap-1 pt-1"
                        >
                            <StoredPhoto
                                photoId={photoId}
                                copy="stamped"
                                label={caption ? `${caption}: ${title}` : title}
                                style={{ aspectRatio: 4 / 3 }}
                            />
                            {caption ? (
                                <AppText variant="bodySmall" tone="neutral">
                                    {caption}
                                </AppText>
                            ) : null}
                        </View>
                    ))}
                </View>
            </View>
        </View>
    )
}
