import type { Visit } from '@wardline/domain/rounds/schemas'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormats } from '../../i18n/formats'
import { METHOD_ICONS, VISIT_STATUS_STYLES } from '../statusStyles'
import { IconDisc } from '../IconDisc'
import { ListRow } from '../ListRow'
import { AppText } from '../AppText'
import { PhotoPair } from './PhotoPair'

interface VisitEvidenceProps {
    readonly visit: Visit
    readonly clock: SiteClock
}

/** Who and when, the tag, the distance and the photo, or the reason for a skip. */
export function VisitEvidence({
    visit: { checkpoint, status, attempt },
    clock,
}: VisitEvidenceProps): ReactNode {
    const { t } = useTranslation()
    const { exactTime, distance } = useFormats()
    const accuracyM = attempt?.position?.accuracyM ?? null
    const facts = attempt
        ? [
              exactTime(attempt.at, clock),
              attempt.by.name,
              attempt.timeUnverified && t('common.timeUnverified'),
          ]
        : checkpoint.methods.map((method) => t(`common.methods.${method}`))
    return (
        <View className="gap-1">
            <ListRow
                title={t(`common.visits.${status}`)}
                detail={facts.filter(Boolean).join(' · ')}
                leading={<IconDisc {...VISIT_STATUS_STYLES[status]} />}
            />
            {attempt?.skipReason ? (
                <AppText>{attempt.skipReason}</AppText>
            ) : null}
            {attempt?.tagUid ? (
                <ListRow
                    title={t('common.methods.nfc')}
                    detail={t('patrol.visit.tagMatched')}
                    leading={
                        <IconDisc icon={METHOD_ICONS.nfc} tone="neutral" />
                    }
                />
            ) : null}
            {attempt && attempt.distanceM !== null && (
                <ListRow
                    title={t('common.methods.geo')}
                    detail={[
                        t('patrol.visit.away', {
                            distance: distance(attempt.distanceM),
                        }),
                        accuracyM !== null && `±${distance(accuracyM)}`,
                    ]
                        .filter(Boolean)
                        .join(' · ')}
                    leading={
                        <IconDisc icon={METHOD_ICONS.geo} tone="neutral" />
                    }
                />
            )}
            <PhotoPair
                checkpoint={checkpoint}
                photoId={attempt?.photoId ?? null}
            />
        </View>
    )
}
