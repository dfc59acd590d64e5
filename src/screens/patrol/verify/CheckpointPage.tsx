import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { DiscardGuard } from '../../../components/forms/DiscardGuard'
import { PhotoCapture } from '../../../components/photos/PhotoCapture'
import { Page } from '../../../components/shell/Page'
import { useFix } from '../../../context/patroller/useFix'
import { MapSplitView } from '../MapSplitView'
import { RoundMap } from '../RoundMap'
import { SkipDialog } from '../SkipDialog'
import { CheckpointHeading } from './CheckpointHeading'
import { InstructionView } from './InstructionView'
import { MethodPanel } from './MethodPanel'
import { UnreadNotice } from './UnreadNotice'
import { useInstruction } from './useInstruction'
import { usePositionResult } from './usePositionResult'
import { useTagReading } from './useTagReading'
import { useVerification } from './useVerification'

interface CheckpointPageProps {
    readonly round: Round
    readonly visit: Visit
    readonly onTurnTo: (visit: Visit) => void
    readonly onSettled: (visit: Visit) => void
}

export function CheckpointPage({
    round,
    visit,
    onTurnTo,
    onSettled,
}: CheckpointPageProps): ReactNode {
    const { t } = useTranslation()
    const { checkpoint } = visit
    const isFocused = useIsFocused()
    const fix = useFix()
    const position = usePositionResult(checkpoint, fix)
    const [overlay, setOverlay] = useState<'camera' | 'skip' | null>(null)
    const openCamera = (): void => {
        setOverlay('camera')
    }
    const closeOverlay = (): void => {
        setOverlay(null)
    }

    const verification = useVerification({
        round,
        visit,
        fix,
        onTurnTo,
        onPhotoDue: openCamera,
        onVerified: onSettled,
    })
    const { trial } = verification
    const awaitsTag =
        checkpoint.methods.includes('nfc') && !trial.tagUid && !trial.stray
    const reading = useTagReading(
        awaitsTag && isFocused && !overlay ? checkpoint : null,
        verification.offerTag,
    )
    const cue = useInstruction({
        checkpoint,
        verification,
        reading,
        position,
        openCamera,
    })

    const footer = (
        <>
            <ErrorNotice text={trial.failure} />
            {cue.actions.map((action) => (
                <ActionButton
                    key={action.label}
                    kind={action === cue.actions.at(-1) ? 'main' : 'tonal'}
                    {...action}
                />
            ))}
            {visit.status === 'pending' && (
                <ActionButton
                    kind={cue.isDeadEnd ? 'main' : 'outline'}
                    label={t('patrol.skip.open')}
                    disabled={trial.saving}
                    onPress={() => {
                        setOverlay('skip')
                    }}
                />
            )}
        </>
    )
    return (
        <MapSplitView
            map={<RoundMap round={round} position={fix} heading={visit} />}
        >
            <Page
                title={t('patrol.verify.title', {
                    seq: visit.seq,
                    total: round.visits.length,
                })}
                footer={footer}
            >
                <CheckpointHeading round={round} visit={visit} />
                <UnreadNotice round={round} />
                <InstructionView
                    cue={cue}
                    checkpoint={checkpoint}
                    photoId={trial.photoId}
                />
                <MethodPanel
                    checkpoint={checkpoint}
                    cue={cue}
                    trial={trial}
                    tagPhase={reading.phase}
                    fix={fix}
                    position={position}
                    onOpenCamera={openCamera}
                />
            </Page>
            <DiscardGuard when={(trial.tagUid ?? trial.photoId) !== null} />
            {overlay === 'camera' && (
                <PhotoCapture
                    subject={checkpoint.name}
                    referencePhotoId={checkpoint.refPhotoId}
                    onTaken={(photoId) => {
                        closeOverlay()
                        verification.offerPhoto(photoId)
                    }}
                    onCancel={closeOverlay}
                />
            )}
            {overlay === 'skip' && (
                <SkipDialog
                    roundId={round.id}
                    checkpoint={checkpoint}
                    text={t('patrol.skip.hint')}
                    actionLabel={t('patrol.skip.action')}
                    onSkipped={() => {
                        closeOverlay()
                        onSettled(visit)
                    }}
                    onDismiss={closeOverlay}
                />
            )}
        </MapSplitView>
    )
}
