import type { Fix } from '@wardline/domain/geo/position'
import type { PositionResult } from '@wardline/domain/rounds/evidence'
import type { Checkpoint, Method } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
    METHOD_ICONS,
    VISIT_STATUS_STYLES,
} from '../../../components/statusStyles'
import { Icon } from '../../../components/Icon'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { Panel } from '../../../components/Panel'
import { StatusChip } from '../../../components/StatusChip'
import { useFormats } from '../../../i18n/formats'
import { getPositionStatus } from './positionStatus'
import type { Cue } from './useInstruction'
import type { TagPhase } from './useTagReading'
import type { Trial } from './useVerification'

interface MethodPanelProps {
    readonly checkpoint: Checkpoint
    readonly cue: Cue
    readonly trial: Trial
    readonly tagPhase: TagPhase
    readonly fix: Fix | null
    readonly position: PositionResult
    readonly onOpenCamera: () => void
}

/** How each of the checkpoint's methods stands. */
export function MethodPanel({
    checkpoint: { methods, radiusM },
    cue,
    trial,
    tagPhase,
    fix,
    position: { shortfall, distanceM },
    onOpenCamera,
}: MethodPanelProps): ReactNode {
    const { t } = useTranslation()
    const { distance } = useFormats()
    const fault = getPositionStatus(shortfall)
    const accuracyM = fix?.accuracyM ?? null
    const sizes = [
        distanceM !== null &&
            cue.method !== 'geo' &&
            t('patrol.visit.away', { distance: distance(distanceM) }),
        t('patrol.verify.radius', { distance: distance(radiusM) }),
        accuracyM !== null && `±${distance(accuracyM)}`,
    ]
    const unreadTag = trial.stray
        ? t('patrol.verify.wrongTagRow')
        : t(`patrol.verify.tag.${tagPhase}.row`)

    function disc(method: Method, passes: boolean): ReactNode {
        if (passes) return <IconDisc {...VISIT_STATUS_STYLES.verified} />
        return (
            <IconDisc
                icon={METHOD_ICONS[method]}
                tone={cue.method === method ? cue.tone : 'neutral'}
            />
        )
    }

    return (
        <Panel className="px-gutter py-2">
            {methods.includes('geo') && (
                <ListRow
                    title={t('common.methods.geo')}
                    detail={sizes.filter(Boolean).join(' · ')}
                    leading={disc('geo', shortfall === null)}
                    trailing={
                        <StatusChip
                            {...fault.emblem}
                            label={t(
                                `patrol.verify.position.${fault.name}.chip`,
                            )}
                        />
                    }
                />
            )}
            {methods.includes('nfc') && (
                <ListRow
                    title={t('common.methods.nfc')}
                    detail={
                        trial.tagUid === null
                            ? unreadTag
                            : t('patrol.visit.tagMatched')
                    }
                    leading={disc('nfc', trial.tagUid !== null)}
                />
            )}
            {methods.includes('photo') && (
                <ListRow
                    title={t('common.methods.photo')}
                    detail={t(
                        `patrol.verify.${trial.photoId === null ? 'photoDue' : 'photoTaken'}`,
                    )}
                    leading={disc('photo', trial.photoId !== null)}
                    trailing={<Icon name="chevron-right" />}
                    onPress={onOpenCamera}
                />
            )}
        </Panel>
    )
}
