import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { useLargeText } from '../../theme/useLargeText'
import { useSoundProblem } from './banner/useSoundProblem'

interface StayOpenHintProps {
    readonly trailing?: ReactNode
}

/** It gives way to the banner's warning about sound, so that there is only ever one. */
export function StayOpenHint({ trailing }: StayOpenHintProps): ReactNode {
    const { t } = useTranslation()
    const isLargeText = useLargeText()
    if (useSoundProblem()) return null

    return (
        <View
            className={
                isLargeText ? 'items-start' : 'flex-row items-center gap-3'
            }
        >
            <AppText
                variant="bodySmall"
                tone="neutral"
                style={!isLargeText && { flex: 1 }}
            >
                {t('desk.stayOpen')}
            </AppText>
            {trailing}
        </View>
    )
}
