import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconDisc } from '../../components/IconDisc'
import { StoredPhoto } from '../../components/photos/StoredPhoto'
import { StatusChip } from '../../components/StatusChip'
import { usePalette } from '../../theme/paperThemes'
import { LogLineList } from '../alerts/log/LogLines'
import type { RecordEntry } from './recordEntry'

interface RecordEntryRowProps {
    readonly entry: RecordEntry
    readonly time: string
    readonly isLast: boolean
}

function SmallText({ text }: { readonly text?: string }): ReactNode {
    return text ? (
        <AppText variant="bodySmall" tone="neutral" style={{ width: '100%' }}>
            {text}
        </AppText>
    ) : null
}

export function RecordEntryRow({
    entry,
    time,
    isLast,
}: RecordEntryRowProps): ReactNode {
    const { hairline } = usePalette()
    const { icon, tone, title, details, quote, notes, marks, log } = entry
    return (
        <View role="listitem" className="flex-row gap-3">
            <View className="items-center">
                <IconDisc icon={icon} tone={tone} />
                {!isLast && (
                    <View
                        className="my-1 w-px flex-1"
                        style={{ backgroundColor: hairline }}
                    />
                )}
            </View>
            <View className="flex-1 items-start gap-1 pb-5">
                <View className="w-full flex-row flex-wrap items-baseline justify-between gap-x-2">
                    <AppText variant="titleSmall" style={{ maxWidth: '100%' }}>
                        {title}
                    </AppText>
                    <AppText variant="bodySmall" tone="neutral" tabular>
                        {time}
                    </AppText>
                </View>
                {marks?.map((mark) => (
                    <StatusChip key={mark.label} {...mark} />
                ))}
                <SmallText text={details} />
                {quote ? (
                    <AppText style={{ width: '100%' }}>{quote}</AppText>
                ) : null}
                <SmallText text={notes?.join('\n')} />
                {log && log.lines.length > 0 && (
                    <View
                        className="mt-1 w-full gap-2 rounded-xl border p-3"
                        style={{ borderColor: hairline }}
                    >
                        <LogLineList {...log} beside={entry.at} />
                    </View>
                )}
                <View className="w-full flex-row gap-2">
                    {entry.pictures?.map(({ photoId, caption }) => (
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
