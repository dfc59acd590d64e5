export const patrol = {
    roundNotOpenYet: 'This round opens 15 minutes before its planned start.',
    roundWindowOver: 'The window for this round had already ended.',
    anotherRoundInProgress: 'Finish “{{name}}” before you start another round.',
    roundCopyUnknown:
        'This copy of the round was not issued to you. Refresh your rounds.',
    roundNotStarted: 'This round has not been started.',
    checkpointsPending:
        'Verify or skip each checkpoint first. “{{name}}” is still pending.',
    roundNotReassignable:
        'Only a round that is still scheduled can be reassigned.',
    tagIsTheRightOne: 'This is the tag registered for the checkpoint.',
    occurrenceLocked:
        'The round has ended, so its occurrences can no longer be changed.',
    photoNotJpeg: 'This file is not a complete, ordinary JPEG photo.',
    photoUnreadable: 'This photo cannot be shown. Its original file is kept.',
    photoTooManyPixels:
        'A photo can be at most {{max}} pixels on its long edge.',
    photoNotUploaded: 'A photo has not reached the server. Take it again.',
} as const
