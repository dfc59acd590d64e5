import { helpRecords } from '../help/operations.ts'
import { conversationRecords } from '../messages/conversationLiveOperations.ts'
import type { RecordSource } from '../platform/events.ts'
import { welfareRecords } from '../welfare/operations.ts'

export const RECORD_SOURCES: RecordSource[] = [
    conversationRecords,
    helpRecords,
    welfareRecords,
]
