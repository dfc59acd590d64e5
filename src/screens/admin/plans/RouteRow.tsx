import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Sortable from 'react-native-sortables'
import { Icon } from '../../../components/Icon'
import { IconAction } from '../../../components/IconAction'
import { IconDisc } from '../../../components/IconDisc'
import { AppText } from '../../../components/AppText'
import { usePalette } from '../../../theme/paperThemes'
import { useLargeText } from '../../../theme/useLargeText'

interface RouteRowProps {
    readonly checkpoint: Checkpoint
    readonly index: number
    readonly isLast: boolean
    readonly onMove: (from: number, to: number) => void
}

export function RouteRow({
    checkpoint: { name },
    index,
    isLast,
    onMove,
}: RouteRowProps): ReactNode {
    const { t } = useTranslation()
    const isLargeText = useLargeText()
    const { raised } = usePalette()
    return (
        <View
            className="flex-row flex-wrap items-center justify-end rounded-xl"
            style={{ backgroundColor: raised }}
        >
            <Sortable.Handle>
                <View
                    accessible
                    role="img"
                    aria-label={t('admin.plans.drag', { name, seq: index + 1 })}
                    className="min-h-target flex-row items-center gap-1 pl-1 pr-3"
                    style={{ cursor: 'pointer' }}
                >
                    <Icon name="drag-vertical" size={24} />
                    <IconDisc
                        text={String(index + 1)}
                        tone="primary"
                        solid
                        size={28}
                    />
                </View>
            </Sortable.Handle>
            <AppText
                variant="titleSmall"
                numberOfLines={2}
                style={{ flex: 1, minWidth: isLargeText ? '50%' : 0 }}
            >
                {name}
            </AppText>
            <IconAction
                icon="arrow-up"
                size={20}
                label={t('admin.plans.moveUp', { name })}
                disabled={index === 0}
                onPress={() => {
                    onMove(index, index - 1)
                }}
            />
            <IconAction
                icon="arrow-down"
                size={20}
                label={t('admin.plans.moveDown', { name })}
                disabled={isLast}
                onPress={() => {
                    onMove(index, index + 1)
                }}
            />
        </View>
    )
}
