import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { StackingRow } from '../../components/StackingRow'
import { useSoundProblem } from './banner/useSoundProblem'

interface StayOpenHintProps {
    readonly trailing?: ReactNode
}

/** It gives way to the banner's warning about sound, so that there is only ever one. */
export function StayOpenHint({ trailing }: StayOpenHintProps): ReactNode {
    const { t } = useTranslation()
    if (useSoundProblem()) return null

    return (
        <StackingRow stackClassName="items-start" trailing={trailing}>
            <AppText variant="bodySmall" tone="neutral">
                {t('desk.stayOpen')}
            </AppText>
        </StackingRow>
    )
}
