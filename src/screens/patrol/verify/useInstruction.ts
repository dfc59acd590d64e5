import type { PositionResult } from '@wardline/domain/rounds/evidence'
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

const TAG_EMBLEMS: Record<TagPhase, StatusStyle> = {
    reading: { icon: 'nfc', tone: 'primary' },
    stopped: { icon: 'nfc', tone: 'neutral' },
    failed: { icon: 'nfc', tone: 'bad' },
    off: { icon: 'nfc-variant-off', tone: 'warn' },
    absent: { icon: 'nfc-variant-off', tone: 'warn' },
}

interface CueAction {
    readonly label: string
    readonly onPress: () => void
    readonly disabled?: boolean
}

/** The one thing that the screen asks of the patroller now. */
export interface Cue extends StatusStyle {
    /** Null once nothing is left to gather. */
    readonly method: Method | null
    readonly title: string
    readonly hint: string
    /** The main one last, nearest the thumb. */
    readonly actions: readonly CueAction[]
    /** Nothing but a skip leads on from here. */
    readonly isDeadEnd?: boolean
}

interface CueParts {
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
}: CueParts): Cue {
    const { t } = useTranslation()
    const { distance } = useFormats()
    const { tagReader } = useServices().devices
    const { trial, confirm } = verification
    const { methods, name } = checkpoint

    function strayCue(): Cue {
        const owner = trial.stray?.owner
        const other = { name: owner?.checkpoint.name ?? '' }
        const retry = {
            label: t('common.retry'),
            onPress: verification.forgetStray,
        }
        const follow = {
            label: t('patrol.verify.verifyOther', other),
            onPress: verification.followStray,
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
                    ? [follow, retry]
                    : [retry],
        }
    }

    function tagCue({ phase, restart }: TagReading): Cue {
        const actions: Record<TagPhase, CueAction[]> = {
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
            ...TAG_EMBLEMS[phase],
            method: 'nfc',
            title: t(`patrol.verify.tag.${phase}.title`),
            hint: t(`patrol.verify.tag.${phase}.hint`),
            actions: actions[phase],
            isDeadEnd: phase === 'absent',
        }
    }

    function photoCue(): Cue {
        return {
            method: 'photo',
            icon: METHOD_ICONS.photo,
            tone: 'primary',
            title: t('patrol.verify.photoTitle'),
            hint: t(
                `patrol.verify.${checkpoint.refPhotoId ? 'photoHint' : 'photoHintAlone'}`,
            ),
            actions: [
                { label: t('patrol.verify.takePhoto'), onPress: openCamera },
            ],
        }
    }

    function closingActions(passes: boolean): CueAction[] {
        const retake = { label: t('patrol.verify.retake'), onPress: openCamera }
        const close = {
            label: t('patrol.verify.confirm'),
            disabled: !passes,
            onPress: confirm,
        }
        return trial.photoId === null ? [close] : [retake, close]
    }

    function reviewCue(): Cue {
        return {
            ...photoCue(),
            title: t('patrol.verify.reviewTitle'),
            hint: t('patrol.verify.reviewHint'),
            actions: closingActions(true),
        }
    }

    function positionCue({ shortfall, distanceM }: PositionResult): Cue {
        const fault = getPositionStatus(shortfall)
        return {
            method: 'geo',
            ...fault.emblem,
            title:
                distanceM === null
                    ? t('patrol.verify.finding')
                    : t('patrol.visit.away', { distance: distance(distanceM) }),
            hint: t(`patrol.verify.position.${fault.name}.hint`, {
                distance: distance(checkpoint.radiusM),
            }),
            actions: closingActions(shortfall === null),
        }
    }

    if (trial.saving)
        return {
            method: null,
            icon: 'check',
            tone: 'good',
            title: t('patrol.verify.saving'),
            hint: name,
            actions: [],
        }
    if (trial.stray) return strayCue()
    if (methods.includes('nfc') && trial.tagUid === null) return tagCue(reading)
    if (methods.includes('photo') && trial.photoId === null) return photoCue()
    if (methods.includes('geo') && position.shortfall)
        return positionCue(position)
    if (!trial.failure)
        return trial.photoId === null ? positionCue(position) : reviewCue()
    return {
        method: null,
        icon: 'content-save-alert-outline',
        tone: 'bad',
        title: t('patrol.verify.notSaved'),
        hint: t('patrol.verify.notSavedHint'),
        actions: [{ label: t('common.retry'), onPress: confirm }],
    }
}
