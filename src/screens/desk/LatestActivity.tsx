import type { Activity } from '@wardline/domain/rounds/deskApi'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { SectionTitle } from '../../components/SectionTitle'
import {
    CATEGORY_ICONS,
    SEVERITY_STYLES,
    VISIT_STATUS_STYLES,
} from '../../components/statusStyles'
import { useDeskOverview } from '../../context/live/useDeskOverview'
import { useFormats } from '../../i18n/formats'
import { CollapsedRows } from './CollapsedRows'

const MAX_COLLAPSED = 5
const MAX_EXCERPT = 80

function toExcerpt(text: string): string {
    const characters = Array.from(text.replace(/\s+/g, ' '))
    const excerpt = characters.slice(0, MAX_EXCERPT).join('')
    return characters.length > MAX_EXCERPT ? `${excerpt}…` : excerpt
}

interface RowProps {
    readonly item: Activity
    readonly onOpen: (roundId: string) => void
}

function Row({ item, onOpen }: RowProps): ReactNode {
    const { t } = useTranslation()
    const { time } = useFormats()
    const quote = t('alerts.details.quoted', { text: toExcerpt(item.text) })
    return (
        <ListRow
            leading={
                item.kind === 'skip' ? (
                    <IconDisc
                        icon={VISIT_STATUS_STYLES.skipped.icon}
                        tone="neutral"
                    />
                ) : (
                    <IconDisc
                        icon={CATEGORY_ICONS[item.category]}
                        tone={SEVERITY_STYLES[item.severity].tone}
                    />
                )
            }
            title={
                item.kind === 'skip'
                    ? t('serious.activity.skipped', {
                          checkpoint: item.checkpointName,
                      })
                    : [
                          t(`common.categories.${item.category}`),
                          t(`common.severities.${item.severity}`),
                      ].join(' · ')
            }
            detail={`${quote}\n${item.by.name} · ${item.site.name}`}
            trailing={
                <AppText variant="bodySmall" tone="neutral" tabular>
                    {time(item.at, item.clock)}
                </AppText>
            }
            onPress={() => {
                onOpen(item.roundId)
            }}
        />
    )
}

interface LatestActivityProps extends Pick<RowProps, 'onOpen'> {
    readonly rowsAbove: number
}

/** The latest occurrences and skips, of any severity. They make no sound and need no answer. */
export function LatestActivity({
    rowsAbove,
    onOpen,
}: LatestActivityProps): ReactNode {
    const { t } = useTranslation()
    const activity = useDeskOverview().data?.activity ?? []
    if (activity.length === 0) return null
    return (
        <View role="group" aria-label={t('serious.activity.title')}>
            <View className="pb-1 pt-2">
                <SectionTitle>{t('serious.activity.title')}</SectionTitle>
            </View>
            <CollapsedRows
                max={MAX_COLLAPSED}
                rowsAbove={rowsAbove}
                expandLabel={t('serious.activity.more')}
            >
                {activity.map((item) => (
                    <Row key={item.id} item={item} onOpen={onOpen} />
                ))}
            </CollapsedRows>
        </View>
    )
}
