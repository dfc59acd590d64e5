import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../components/AppText'
import { useSoundProblem } from './banner/useSoundProblem'

interface StayOpenHintProps {
    readonly trailing?: ReactNode
}

/** It gives way to the banner's warning about sound, so that there is only ever one. */
export function StayOpenHint({ trailing }: StayOpenHintProps): ReactNode {
    const { t } = useTranslation()
    if (useSoundProblem()) return null

    return (
        <View className="flex-row items-center gap-3">
            <AppText variant="bodySmall" tone="neutral" style={{ flex: 1 }}>
                {t('desk.stayOpen')}
            </AppText>
            {trailing}
        </View>
    )
}
