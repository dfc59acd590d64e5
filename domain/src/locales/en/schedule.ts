export const schedule = {
    roundCancelled: '{{name}} has already cancelled this round.',
    roundStartedBy: '{{name}} has already started this round.',
    roundWithdrawn: 'This round is no longer in its plan.',
    extraRoundWaiting:
        '{{name}} has already sent this patroller to these checkpoints.',
    checkpointNotInPlan: 'The plan has changed. Choose its checkpoints again.',
    closureReversed: 'The last day cannot be before the first.',
    periodPassed: 'This is already in the past.',
    tooManyClosures: 'A site can have {{max}} closures to come.',
    coverBySelf: 'Choose someone else to cover.',
    patrollerAway:
        '{{absent}} is away then, and {{replacement}} is covering. End that cover first.',
} as const
