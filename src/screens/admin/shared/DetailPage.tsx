import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { IconAction } from '../../../components/IconAction'
import { Page } from '../../../components/shell/Page'
import { PageScroll } from '../../../components/shell/PageScroll'
import { useWide } from '../../../theme/useWide'
import { useShort } from '../../../theme/useShort'
import { MapFrame } from '../../../components/map/MapFrame'

interface DetailPageProps {
    readonly kind: 'sites' | 'plans'
    readonly title: string
    readonly subtitle: string
    readonly map: ReactNode
    readonly children: ReactNode
    /** A second column, which drops below the first where there is no room. */
    readonly aside: ReactNode
    readonly onEdit: () => void
    readonly onDelete: () => void
}

export function DetailPage({
    kind,
    map,
    children,
    aside,
    onEdit,
    onDelete,
    ...header
}: DetailPageProps): ReactNode {
    const { t } = useTranslation()
    const isWide = useWide()
    const isShort = useShort()
    const actions = (
        <IconAction
            icon="pencil-outline"
            label={t(`admin.${kind}.editTitle`)}
            onPress={onEdit}
        />
    )
    return (
        <Page bare width="full" actions={actions} {...header}>
            {!isShort && <View style={{ flex: isWide ? 5 : 3 }}>{map}</View>}
            <View style={{ flex: 7 }}>
                <PageScroll className="pb-gutter pt-3">
                    {isShort && <MapFrame>{map}</MapFrame>}
                    <View className="w-full max-w-content flex-row flex-wrap items-start gap-3 self-center">
                        <View className="shrink grow basis-80 gap-3">
                            {children}
                        </View>
                        <View className="shrink grow basis-80 gap-3">
                            {aside}
                            <ActionButton
                                kind="danger"
                                icon="trash-can-outline"
                                label={t(`admin.${kind}.delete`)}
                                onPress={onDelete}
                            />
                        </View>
                    </View>
                </PageScroll>
            </View>
        </Page>
    )
}
