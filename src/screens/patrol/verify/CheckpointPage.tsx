import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { DiscardGuard } from '../../../components/forms/DiscardGuard'
import { PhotoCapture } from '../../../components/photos/PhotoCapture'
import { Page } from '../../../components/shell/Page'
import { useCurrentFix, useFix } from '../../../context/patroller/useFix'
import { ClosingNotice } from '../ClosingNotice'
import { MapSplitView } from '../MapSplitView'
import { OccurrenceButton } from '../OccurrenceButton'
import { RoundMap } from '../RoundMap'
import { SkipDialog } from '../SkipDialog'
import { CheckpointHeading } from './CheckpointHeading'
import { InstructionText, InstructionView } from './InstructionView'
import { MethodPanel } from './MethodPanel'
import { UnreadNotice } from './UnreadNotice'
import { useInstruction } from './useInstruction'
import { usePositionResult } from './usePositionResult'
import { useTagReading } from './useTagReading'
import { useVerification } from './useVerification'
import { useVerifyLayout } from './useVerifyLayout'

type Overlay = 'camera' | 'skip' | null

interface CheckpointPageProps {
    readonly round: Round
    readonly visit: Visit
    readonly onSwitchTo: (visit: Visit) => void
    readonly onDone: (visit: Visit) => void
}

export function CheckpointPage({
    round,
    visit,
    onSwitchTo,
    onDone,
}: CheckpointPageProps): ReactNode {
    const { t } = useTranslation()
    const { checkpoint } = visit
    const isFocused = useIsFocused()
    const fix = useFix()
    const currentFix = useCurrentFix()
    const { pictureSize, isNarrow, isShort } = useVerifyLayout()
    const position = usePositionResult(checkpoint, fix)
    const [opened, setOpened] = useState({ seq: 0, overlay: null as Overlay })
    // A colleague can settle this checkpoint meanwhile, and its photo or reason must not go to the next one.
    const overlay = opened.seq === visit.seq ? opened.overlay : null
    const setOverlay = (next: Overlay, { seq }: Visit = visit): void => {
        setOpened({ seq, overlay: next })
    }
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
        onSwitchTo,
        onPhotoDue: (target) => {
            setOverlay('camera', target)
        },
        onVerified: onDone,
    })
    const { draft } = verification
    const awaitsTag = checkpoint.methods.includes('nfc') && !draft.tagUid
    const reading = useTagReading(
        awaitsTag && isFocused && !overlay ? checkpoint : null,
        verification.addTag,
    )
    const instruction = useInstruction({
        checkpoint,
        verification,
        reading,
        position,
        openCamera,
    })

    const sideActions = (
        <View className="flex-row flex-wrap gap-2">
            <OccurrenceButton round={round} />
            {visit.status === 'pending' && (
                <ActionButton
                    grow
                    kind={instruction.mustSkip ? 'main' : 'outline'}
                    label={t(`patrol.skip.${isNarrow ? 'action' : 'open'}`)}
                    disabled={draft.saving}
                    onPress={() => {
                        setOverlay('skip')
                    }}
                />
            )}
        </View>
    )
    const pinsSideActions = !isShort || instruction.mustSkip
    const place = { seq: visit.seq, total: round.visits.length }
    const footer = (
        <>
            {pictureSize === null && (
                <InstructionText instruction={instruction} />
            )}
            <ErrorNotice text={draft.error} />
            {instruction.actions.map((action) => (
                <ActionButton
                    key={action.label}
                    kind={
                        action === instruction.actions.at(-1) ? 'main' : 'tonal'
                    }
                    {...action}
                />
            ))}
            {pinsSideActions && sideActions}
        </>
    )
    return (
        <MapSplitView
            map={
                <RoundMap round={round} position={currentFix} target={visit} />
            }
        >
            <Page
                title={t('patrol.verify.title', place)}
                divided={pictureSize === null}
                footer={footer}
            >
                <CheckpointHeading round={round} visit={visit} />
                <ClosingNotice round={round} />
                <UnreadNotice round={round} />
                <InstructionView
                    instruction={instruction}
                    checkpoint={checkpoint}
                    photoId={draft.photoId}
                />
                {!pinsSideActions && sideActions}
                <MethodPanel
                    checkpoint={checkpoint}
                    instruction={instruction}
                    draft={draft}
                    tagPhase={reading.phase}
                    fix={fix}
                    position={position}
                    onOpenCamera={openCamera}
                />
            </Page>
            <DiscardGuard when={(draft.tagUid ?? draft.photoId) !== null} />
            {overlay === 'camera' && (
                <PhotoCapture
                    subject={checkpoint.name}
                    referencePhotoId={checkpoint.refPhotoId}
                    onTaken={(photoId) => {
                        closeOverlay()
                        verification.addPhoto(photoId)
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
                        onDone(visit)
                    }}
                    onDismiss={closeOverlay}
                />
            )}
        </MapSplitView>
    )
}
