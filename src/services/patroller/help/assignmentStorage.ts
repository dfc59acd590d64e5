import {
    type HelpAssignment,
    helpAssignment,
} from '@wardline/domain/help/schemas'
import pLimit from 'p-limit'
import type { Core } from '../../core'
import { parseJson } from '../../storage'

/** Keeps the accepted request, so that an app restarted with no signal still shows the way. Neither call rejects. */
export interface AssignmentStorage {
    readonly read: () => Promise<HelpAssignment | null>
    readonly write: (assignment: HelpAssignment | undefined) => void
}

export function createAssignmentStorage(
    { devices: { storage }, errorLog }: Core,
    patrollerId: string,
): AssignmentStorage {
    const key = `wardline.help.${patrollerId}`
    const inOrder = pLimit(1)
    const onReadError = errorLog.catchAs('help.read')
    return {
        read: async () =>
            parseJson(
                helpAssignment,
                await storage.getItem(key).catch(onReadError),
                onReadError,
            ),
        write: (assignment) => {
            inOrder(() =>
                assignment
                    ? storage.setItem(key, JSON.stringify(assignment))
                    : storage.removeItem(key),
            ).catch(errorLog.catchAs('help.write'))
        },
    }
}
