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
import type { Instruction } from './useInstruction'
import type { TagPhase } from './useTagReading'
import type { Verification } from './useVerification'
import { useVerifyLayout } from './useVerifyLayout'

interface MethodPanelProps {
    readonly checkpoint: Checkpoint
    readonly instruction: Instruction
    readonly draft: Verification['draft']
    readonly tagPhase: TagPhase
    readonly fix: Fix | null
    readonly position: PositionResult
    readonly onOpenCamera: () => void
}

/** The status of each of the checkpoint's methods. */
export function MethodPanel({
    checkpoint: { methods, radiusM },
    instruction,
    draft,
    tagPhase,
    fix,
    position: { shortfall, distanceM },
    onOpenCamera,
}: MethodPanelProps): ReactNode {
    const { t } = useTranslation()
    const { distance } = useFormats()
    const { isNarrow } = useVerifyLayout()
    const positionStatus = getPositionStatus(shortfall)
    const statusLabel = t(`patrol.verify.position.${positionStatus.name}.chip`)
    const accuracyM = fix?.accuracyM ?? null
    const positionDetails = [
        isNarrow && statusLabel,
        distanceM !== null &&
            instruction.method !== 'geo' &&
            t('patrol.visit.away', { distance: distance(distanceM) }),
        t('patrol.verify.radius', { distance: distance(radiusM) }),
        accuracyM !== null && `±${distance(accuracyM)}`,
    ]
    const tagStatus = draft.wrongTag
        ? t('patrol.verify.wrongTagRow')
        : t(`patrol.verify.tag.${tagPhase}.row`)

    function renderIcon(method: Method, passes: boolean): ReactNode {
        if (passes) return <IconDisc {...VISIT_STATUS_STYLES.verified} />
        return (
            <IconDisc
                icon={METHOD_ICONS[method]}
                tone={
                    instruction.method === method ? instruction.tone : 'neutral'
                }
            />
        )
    }

    return (
        <Panel className="px-gutter py-2">
            {methods.includes('geo') && (
                <ListRow
                    title={t('common.methods.geo')}
                    detail={positionDetails.filter(Boolean).join(' · ')}
                    leading={renderIcon('geo', shortfall === null)}
                    trailing={
                        !isNarrow && (
                            <StatusChip
                                {...positionStatus.style}
                                label={statusLabel}
                            />
                        )
                    }
                />
            )}
            {methods.includes('nfc') && (
                <ListRow
                    title={t('common.methods.nfc')}
                    detail={
                        draft.tagUid === null
                            ? tagStatus
                            : t('patrol.visit.tagMatched')
                    }
                    leading={renderIcon('nfc', draft.tagUid !== null)}
                />
            )}
            {methods.includes('photo') && (
                <ListRow
                    title={t('common.methods.photo')}
                    detail={t(
                        `patrol.verify.${draft.photoId === null ? 'photoDue' : 'photoTaken'}`,
                    )}
                    leading={renderIcon('photo', draft.photoId !== null)}
                    trailing={!isNarrow && <Icon name="chevron-right" />}
                    onPress={onOpenCamera}
                />
            )}
        </Panel>
    )
}
