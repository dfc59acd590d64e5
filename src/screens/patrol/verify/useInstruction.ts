import {
    MAX_EVIDENCE_AGE,
    type PositionResult,
    type RetakeReason,
} from '@wardline/domain/rounds/evidence'
import type { Checkpoint, Method } from '@wardline/domain/sites/schemas'
import { useTranslation } from 'react-i18next'
import {
    type StatusStyle,
    METHOD_ICONS,
} from '../../../components/statusStyles'
import { useServices } from '../../../context/ServicesContext'
import { useFormats } from '../../../i18n/formats'
import { getPositionStatus } from './positionStatus'
import type { TagPhase, TagReading } from './useTagReading'
import type { Verification } from './useVerification'

const TAG_STYLES: Record<TagPhase, StatusStyle> = {
    reading: { icon: 'nfc', tone: 'primary' },
    stopped: { icon: 'nfc', tone: 'neutral' },
    failed: { icon: 'nfc', tone: 'bad' },
    off: { icon: 'nfc-variant-off', tone: 'warn' },
    absent: { icon: 'nfc-variant-off', tone: 'warn' },
}

interface InstructionAction {
    readonly label: string
    readonly onPress: () => void
    readonly disabled?: boolean
}

/** The one thing that the screen asks of the patroller now. */
export interface Instruction extends StatusStyle {
    /** Null once all the evidence is collected. */
    readonly method: Method | null
    readonly title: string
    readonly hint: string
    /** The main one last, nearest the thumb. */
    readonly actions: readonly InstructionAction[]
    /** The checkpoint cannot be verified on this phone. */
    readonly mustSkip?: boolean
}

interface InstructionOptions {
    readonly checkpoint: Checkpoint
    readonly verification: Verification
    readonly reading: TagReading
    readonly position: PositionResult
    readonly openCamera: () => void
}

export function useInstruction({
    checkpoint,
    verification,
    reading,
    position,
    openCamera,
}: InstructionOptions): Instruction {
    const { t } = useTranslation()
    const { distance, span } = useFormats()
    const { tagReader } = useServices().devices
    const { draft, confirm } = verification
    const { methods, name } = checkpoint

    function getWrongTagInstruction(): Instruction {
        const owner = draft.wrongTag?.owner
        const other = { name: owner?.checkpoint.name ?? '' }
        const retry = {
            label: t('common.retry'),
            onPress: (): void => {
                verification.clearWrongTag()
                reading.restart()
            },
        }
        const verifyOther = {
            label: t('patrol.verify.verifyOther', other),
            onPress: verification.switchToTagOwner,
        }
        return {
            method: 'nfc',
            icon: 'nfc-variant-off',
            tone: 'bad',
            title: t('patrol.verify.wrongTag'),
            hint: owner
                ? t('patrol.verify.otherTagHint', other)
                : t('patrol.verify.wrongTagHint', { name }),
            actions:
                owner && owner.status !== 'verified'
                    ? [verifyOther, retry]
                    : [retry],
        }
    }

    function getRetakeText(
        method: 'nfc' | 'photo',
        reason: RetakeReason,
    ): Pick<Instruction, 'tone' | 'title' | 'hint'> {
        return {
            tone: 'warn',
            title: t(`patrol.verify.again.${method}`),
            hint: t(`patrol.verify.again.${reason}`, {
                distance: distance(checkpoint.radiusM),
                span: span(MAX_EVIDENCE_AGE),
            }),
        }
    }

    function getTagInstruction({ phase, restart }: TagReading): Instruction {
        const actions: Record<TagPhase, InstructionAction[]> = {
            reading: [],
            absent: [],
            stopped: [{ label: t('patrol.verify.scan'), onPress: restart }],
            failed: [{ label: t('common.retry'), onPress: restart }],
            off: [
                {
                    label: t('patrol.verify.turnOnNfc'),
                    onPress: () => void tagReader.openSettings().then(restart),
                },
            ],
        }
        return {
            ...TAG_STYLES[phase],
            method: 'nfc',
            title: t(`patrol.verify.tag.${phase}.title`),
            hint: t(`patrol.verify.tag.${phase}.hint`),
            ...(draft.retakeTag &&
                (phase === 'reading' || phase === 'stopped') &&
                getRetakeText('nfc', draft.retakeTag)),
            actions: actions[phase],
            mustSkip: phase === 'absent',
        }
    }

    function getPhotoInstruction(): Instruction {
        return {
            method: 'photo',
            icon: METHOD_ICONS.photo,
            tone: 'primary',
            title: t('patrol.verify.photoTitle'),
            hint: t(
                `patrol.verify.${checkpoint.refPhotoId ? 'photoHint' : 'photoHintAlone'}`,
            ),
            ...(draft.retakePhoto && getRetakeText('photo', draft.retakePhoto)),
            actions: [
                { label: t('patrol.verify.takePhoto'), onPress: openCamera },
            ],
        }
    }

    function getConfirmActions(passes: boolean): InstructionAction[] {
        const retake = { label: t('patrol.verify.retake'), onPress: openCamera }
        const confirmAction = {
            label: t('patrol.verify.confirm'),
            disabled: !passes,
            onPress: confirm,
        }
        return draft.photoId === null
            ? [confirmAction]
            : [retake, confirmAction]
    }

    function getReviewInstruction(): Instruction {
        return {
            ...getPhotoInstruction(),
            title: t('patrol.verify.reviewTitle'),
            hint: t('patrol.verify.reviewHint'),
            actions: getConfirmActions(true),
        }
    }

    function getPositionInstruction({
        shortfall,
        distanceM,
    }: PositionResult): Instruction {
        const positionStatus = getPositionStatus(shortfall)
        return {
            method: 'geo',
            ...positionStatus.style,
            title:
                distanceM === null
                    ? t('patrol.verify.finding')
                    : t('patrol.visit.away', { distance: distance(distanceM) }),
            hint: t(`patrol.verify.position.${positionStatus.name}.hint`, {
                distance: distance(checkpoint.radiusM),
            }),
            actions: getConfirmActions(shortfall === null),
        }
    }

    if (draft.saving)
        return {
            method: null,
            icon: 'check',
            tone: 'good',
            title: t('patrol.verify.saving'),
            hint: name,
            actions: [],
        }
    if (draft.wrongTag) return getWrongTagInstruction()
    if (methods.includes('nfc') && draft.tagUid === null)
        return getTagInstruction(reading)
    if (methods.includes('photo') && draft.photoId === null)
        return getPhotoInstruction()
    if (methods.includes('geo') && position.shortfall)
        return getPositionInstruction(position)
    if (!draft.error)
        return draft.photoId === null
            ? getPositionInstruction(position)
            : getReviewInstruction()
    return {
        method: null,
        icon: 'content-save-alert-outline',
        tone: 'bad',
        title: t('patrol.verify.notSaved'),
        hint: t('patrol.verify.notSavedHint'),
        actions: [{ label: t('common.retry'), onPress: confirm }],
    }
}
