import type { Fix } from '@wardline/domain/geo/position'
import { isRepeatedTagRead } from '@wardline/domain/rounds/attempts'
import { evaluateEvidence, evaluateTag } from '@wardline/domain/rounds/evidence'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { toServerTime } from '@wardline/domain/time/capture'
import { SECOND } from '@wardline/domain/time/units'
import { useRef, useState } from 'react'
import { useServices } from '../../../context/ServicesContext'

/** After this long, a tag that was read at the wrong checkpoint must be read again for its own. */
const MAX_WRONG_TAG_AGE = 30 * SECOND

interface WrongTag {
    readonly uid: string
    readonly at: number
    /** The visit on this round whose tag it is. */
    readonly owner: Visit | undefined
}

/** The evidence collected at a checkpoint so far. */
export interface VisitDraft {
    readonly tagUid: string | null
    readonly photoId: string | null
    readonly wrongTag: WrongTag | null
    readonly saving: boolean
    readonly error: string | null
}

const EMPTY_DRAFT: VisitDraft = {
    tagUid: null,
    photoId: null,
    wrongTag: null,
    saving: false,
    error: null,
}

export interface Verification {
    readonly draft: VisitDraft
    /** Returns false for a repeated read of the tag that was just verified. */
    readonly addTag: (uid: string) => boolean
    /** Never saves by itself: a photo taken in the dark must be seen before it becomes the record. */
    readonly addPhoto: (photoId: string) => void
    readonly confirm: () => void
    readonly clearWrongTag: () => void
    readonly switchToTagOwner: () => void
}

interface VerificationOptions {
    readonly round: Round
    readonly visit: Visit
    readonly fix: Fix | null
    readonly onPhotoDue: () => void
    readonly onSwitchTo: (visit: Visit) => void
    readonly onVerified: (visit: Visit) => void
}

/** Collects evidence in any order, and saves the visit as soon as every required method passes. */
export function useVerification({
    round,
    visit,
    fix,
    onPhotoDue,
    onSwitchTo,
    onVerified,
}: VerificationOptions): Verification {
    const { patrol, clock, devices } = useServices()
    const { haptic } = devices.system
    const [drafts, setDrafts] = useState<Record<number, VisitDraft>>({})
    const reported = useRef(new Set<string>())
    const getDraft = ({ seq }: Visit): VisitDraft => drafts[seq] ?? EMPTY_DRAFT

    function updateDraft({ seq }: Visit, change: Partial<VisitDraft>): void {
        setDrafts((all) => ({
            ...all,
            [seq]: { ...EMPTY_DRAFT, ...all[seq], ...change },
        }))
    }

    function fail(target: Visit, error: unknown): void {
        haptic('failure')
        updateDraft(target, { saving: false, error: (error as Error).message })
    }

    function addEvidence(target: Visit, change: Partial<VisitDraft>): void {
        const { tagUid, photoId } = { ...getDraft(target), ...change }
        const evidence = { tagUid, photoId, fix }
        const { shortfalls } = evaluateEvidence(
            target.checkpoint,
            evidence,
            devices.clock.now(),
        )
        const saving = shortfalls.length === 0
        updateDraft(target, { ...change, wrongTag: null, error: null, saving })
        if (!saving) {
            haptic('tick')
            if (change.tagUid && shortfalls.includes('no_photo')) onPhotoDue()
            return
        }
        patrol
            .verify(round.id, {
                checkpointId: target.checkpoint.id,
                ...evidence,
            })
            .then(
                () => {
                    haptic('success')
                    updateDraft(target, EMPTY_DRAFT)
                    onVerified(target)
                },
                (error: unknown) => {
                    fail(target, error)
                },
            )
    }

    function reportOnce(tagUid: string): void {
        const key = `${visit.seq} ${tagUid}`
        if (reported.current.has(key)) return
        reported.current.add(key)
        patrol
            .wrongTag(round.id, { checkpointId: visit.checkpoint.id, tagUid })
            .catch((error: unknown) => {
                reported.current.delete(key)
                fail(visit, error)
            })
    }

    function addTag(uid: string): boolean {
        if (evaluateTag(visit.checkpoint, uid) === null) {
            addEvidence(visit, { tagUid: uid })
            return true
        }
        const phoneTime = devices.clock.now()
        if (
            isRepeatedTagRead(
                round,
                uid,
                toServerTime(phoneTime, {
                    phoneTime,
                    receivedAt: clock.now(),
                }),
            )
        )
            return false

        haptic('failure')
        const owner = round.visits.find(
            ({ checkpoint }) => evaluateTag(checkpoint, uid) === null,
        )
        updateDraft(visit, { wrongTag: { uid, at: phoneTime, owner } })
        reportOnce(uid)
        return true
    }

    return {
        draft: getDraft(visit),
        addTag,
        addPhoto: (photoId) => {
            updateDraft(visit, { photoId })
        },
        confirm: () => {
            addEvidence(visit, {})
        },
        clearWrongTag: () => {
            updateDraft(visit, { wrongTag: null, error: null })
        },
        switchToTagOwner: () => {
            const { wrongTag } = getDraft(visit)
            if (!wrongTag?.owner) return
            updateDraft(visit, { wrongTag: null, error: null })
            onSwitchTo(wrongTag.owner)
            if (devices.clock.now() - wrongTag.at <= MAX_WRONG_TAG_AGE)
                addEvidence(wrongTag.owner, { tagUid: wrongTag.uid })
        },
    }
}
