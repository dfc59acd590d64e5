export const routineAlerts = {
    types: {
        emergency: 'Emergency',
        late_checkpoint: 'Late checkpoint',
        missed_round: 'Missed round',
        high_occurrence: 'Serious occurrence',
        nfc_mismatch: 'Wrong tag',
        incomplete_round: 'Incomplete round',
        lost_contact: 'Lost contact',
        mostly_skipped: 'Most checkpoints skipped',
        mocked_position: 'Mocked position',
        general: 'Alert',
    },
    atSite: '{{type}} at {{site}}',
    facts: {
        late_checkpoint:
            '{{name}} was due at {{checkpointName}}, and verified no checkpoint in the {{maxGapMin}} min after {{time}}.',
        missed_round: 'Nobody started the round between {{start}} and {{end}}.',
        high_occurrence: '{{category}}, reported by {{name}} on {{time}}:',
        nfc_mismatch:
            '{{name}} read a tag at {{checkpointName}} that is not the one registered there.',
        incomplete_round:
            'The round of {{name}} ended with {{missedCount}} of {{checkpointCount}} checkpoints missed.',
        lost_contact: 'The phone of {{name}} fell silent on {{time}}.',
        mostly_skipped:
            '{{name}} skipped more than half of the round’s checkpoints.',
        mocked_position:
            'The phone of {{name}} reported positions from a mock location app.',
    },
    assigned: 'Assigned to: {{names}}',
    edited: 'It has since been edited to:',
    lowered: 'Its severity has since been lowered.',
    withdrawn: 'It has since been withdrawn. Check with the patroller.',
    digest: {
        subject: 'Unanswered: {{title}}',
        subjectOfSeveral: 'Unanswered: {{title}}, and {{others}} more',
        unanswered_one: 'Nobody has acknowledged this serious alert.',
        unanswered_other:
            'Nobody has acknowledged these {{count}} serious alerts.',
        noDesk: 'No operations desk is connected.',
        unlisted: '{{unlisted}} more in the inbox:',
    },
} as const
