import { conversationRecords } from '../messages/conversationLiveOperations.ts'
import type { RecordSource } from '../platform/events.ts'

export const RECORD_SOURCES: RecordSource[] = [conversationRecords]
