import type { VisitStatus } from '@wardline/domain/rounds/schemas'
import { countVerified } from '@wardline/domain/rounds/status'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { usePalette } from '../theme/paperThemes'
import { VISIT_STATUS_STYLES } from './statusStyles'

interface ProgressStripProps {
    readonly progress: VisitStatus[]
}

/** One segment for each checkpoint of a round. */
export function ProgressStrip({ progress }: ProgressStripProps): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const [done, total] = [countVerified({ progress }), progress.length]
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('common.progress', { done, total })}
            aria-valuemin={0}
            aria-valuemax={total}
            aria-valuenow={done}
            className="flex-row"
            style={{ gap: total > 24 ? 1 : 3 }}
        >
            {progress.map((status, index) => (
                <View
                    key={`${index + 1}`}
                    className="h-1.5 flex-1 rounded-full"
                    style={{
                        backgroundColor:
                            status === 'pending'
                                ? palette.hairline
                                : palette[VISIT_STATUS_STYLES[status].tone]
                                      .foreground,
                    }}
                />
            ))}
        </View>
    )
}
