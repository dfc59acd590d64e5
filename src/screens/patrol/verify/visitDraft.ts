import {
    type Collected,
    findRetakeReason,
    type RetakeReason,
} from '@wardline/domain/rounds/evidence'
import type { Visit } from '@wardline/domain/rounds/schemas'
import type { Checkpoint } from '@wardline/domain/sites/schemas'

/** A tag's UID or a photo's id. */
export interface CollectedItem extends Collected {
    readonly value: string
}

interface WrongTag extends CollectedItem {
    /** The visit on this round whose tag it is. */
    readonly owner: Visit | undefined
}

/** What has been collected at a checkpoint so far. */
export interface VisitDraft {
    readonly tag: CollectedItem | null
    readonly photo: CollectedItem | null
    readonly wrongTag: WrongTag | null
    readonly saving: boolean
    readonly error: string | null
}

export const EMPTY_DRAFT: VisitDraft = {
    tag: null,
    photo: null,
    wrongTag: null,
    saving: false,
    error: null,
}

/** The part of a draft that can be confirmed, and why the rest must be taken again. */
export interface UsableEvidence {
    readonly tagUid: string | null
    readonly photoId: string | null
    readonly retakeTag: RetakeReason | null
    readonly retakePhoto: RetakeReason | null
}

export function getUsableEvidence(
    checkpoint: Checkpoint,
    { tag, photo }: VisitDraft,
    now: number,
): UsableEvidence {
    const retakeTag = tag && findRetakeReason(checkpoint, tag, now)
    const retakePhoto = photo && findRetakeReason(checkpoint, photo, now)
    return {
        tagUid: tag && !retakeTag ? tag.value : null,
        photoId: photo && !retakePhoto ? photo.value : null,
        retakeTag,
        retakePhoto,
    }
}
